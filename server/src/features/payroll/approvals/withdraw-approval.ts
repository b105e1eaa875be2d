import { rangeOf } from '@attendance/contract';
import { datesIn } from '@attendance/domain/calendar';
import { and, eq } from 'drizzle-orm';
import { lockCompany, matching, signOffs } from '#db';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { periodLocked, unlockedPartOf } from '../../company/profile';
import { record, writeOnce } from '../../identity/writes';
import { signedDuring } from './read-sign-offs';

export const withdrawApproval: UseCase<'withdrawApproval'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { caller, body } = request;
    const company = await lockCompany(tx, caller.companyId);
    const { companyId, memberId } = await memberInView(tx, caller, body.memberId);
    const range = unlockedPartOf(company, rangeOf(body));
    if (!range) throw periodLocked(company);

    const approvals = await tx
      .select()
      .from(signOffs)
      .where(and(signedDuring(companyId, range, [memberId]), eq(signOffs.kind, 'approval')));
    for (const { id, from, to, stamps: given } of approvals) {
      const stamps = datesIn({ from, to }).map((date, index) =>
        date < range.from || date > range.to ? (given[index] ?? null) : null,
      );
      const isIt = matching(signOffs, { companyId, from, id });
      if (stamps.some(Boolean)) await tx.update(signOffs).set({ stamps }).where(isIt);
      else await tx.delete(signOffs).where(isIt);
    }
    if (approvals.length > 0) record(tx, 'approval', { ...range, companyId, memberId });
  });
