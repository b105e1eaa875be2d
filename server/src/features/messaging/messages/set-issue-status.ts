import { issues } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { nextRevision, writeOnce } from '../../identity/writes';
import { raiseAlerts } from '../alerts';
import { findIssues, isIssue } from './list-issues';

export const setIssueStatus: UseCase<'setIssueStatus'> = async (services, request) => {
  const { caller, params, body } = request;
  const { companyId } = caller;
  const isIt = isIssue(companyId, params.id);
  await writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const issue = found(await tx.select().from(issues).where(isIt).for('update'));
    const isNews = body.status !== issue.status;
    const changes = {
      ...body,
      revision: nextRevision(issue, request),
      ...(isNews && { updatedAt: now }),
    };
    await tx.update(issues).set(changes).where(isIt);
    const { id, authorId: memberId } = issue;
    const details = { issueId: id, issueStatus: body.status };
    if (isNews && memberId !== caller.memberId)
      await raiseAlerts(
        tx,
        [{ companyId, kind: 'issue_updated', memberId, shiftId: null, at: now, details }],
        now,
      );
  });
  return found(await findIssues(services.db, isIt));
};
