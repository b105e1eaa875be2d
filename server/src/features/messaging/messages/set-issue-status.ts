import { and, ne } from 'drizzle-orm';
import { inTransaction, issues } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { queuePushes } from '../pushes';
import { findIssues, isIssue } from './list-issues';

export const setIssueStatus: UseCase<'setIssueStatus'> = (
  { db, clock },
  { caller, params: { id }, body: { status } },
) =>
  inTransaction(db, async (tx) => {
    const { companyId } = caller;
    const now = clock();
    const [{ affectedRows }] = await tx
      .update(issues)
      .set({ status, updatedAt: now })
      .where(and(isIssue(companyId, id), ne(issues.status, status)));
    const issue = found(await findIssues(tx, isIssue(companyId, id)));
    const memberId = issue.authorId;
    if (affectedRows > 0 && memberId !== caller.memberId) {
      await queuePushes(
        tx,
        [{ companyId, topic: 'issueUpdated', subjectIds: [id], audience: 'member', memberId }],
        now,
      );
    }
    return issue;
  });
