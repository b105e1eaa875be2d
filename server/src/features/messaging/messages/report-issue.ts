import { inTransaction, issues } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { queuePushes } from '../pushes';
import { beginMessage } from './authorship';
import { findIssues, isIssue } from './list-issues';

export const reportIssue: UseCase<'reportIssue'> = ({ db, clock }, { caller, body }) =>
  inTransaction(db, async (tx) => {
    const { companyId, memberId } = caller;
    const now = clock();
    const { id, ...message } = await beginMessage(tx, caller, now);
    await tx.insert(issues).values({ id, ...message, ...body, status: 'open', updatedAt: now });
    await queuePushes(
      tx,
      [
        {
          companyId,
          topic: 'issueReported',
          subjectIds: [id],
          audience: 'other_managers',
          memberId,
        },
      ],
      now,
    );
    return found(await findIssues(tx, isIssue(companyId, id)));
  });
