import { issues } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { writeOnce } from '../../identity/writes';
import { queuePushes } from '../pushes';
import { beginMessage } from './authorship';
import { findIssues, isIssue } from './list-issues';

export const reportIssue: UseCase<'reportIssue'> = async (services, request) => {
  const { caller, body } = request;
  const reported = await writeOnce(services, request, async (tx) => {
    const { companyId, memberId } = caller;
    const now = services.clock();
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
    return id;
  });
  return found(await findIssues(services.db, isIssue(caller.companyId, reported)));
};
