import { rolesThatMay } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import { and, inArray, or } from 'drizzle-orm';
import { insertAll, members, newId, pushes, type PushRow, type Transaction } from '#db';
import type { Job } from '../../../feature';
import { isInAudience } from './audiences';
import { claimPushes, companyIdsOf, isOneOf } from './claim-pushes';
import { groupPushes } from './group-pushes';
import { findRecipients, type Recipient } from './recipients';

const BATCH = 500;

/** Turns each push for an audience into one for each of its devices. */
export const addressPushesJob: Job = {
  name: 'address-pushes',
  everyMs: SECOND / 2,
  async run({ db, clock }) {
    for (;;) {
      const now = clock();
      const claimed = await claimPushes(db, { service: null, now, limit: BATCH }, (tx, rows) =>
        address(tx, rows, now),
      );
      if (claimed.length < BATCH) return;
    }
  },
};

async function address(tx: Transaction, claimed: PushRow[], now: Instant): Promise<void> {
  const fresh = claimed.filter(({ expiresAt }) => expiresAt > now);
  const { ready, heldBack } = await groupPushes(tx, fresh, now);
  const recipients = await findCandidates(tx, ready, now);
  const addressed = ready.flatMap((push) =>
    recipients
      .filter((recipient) => isInAudience(push, recipient))
      .map(({ service, sessionHash }) => ({ ...push, id: newId(now), service, sessionHash })),
  );

  await tx.delete(pushes).where(isOneOf(claimed));
  await insertAll(tx, pushes, [...heldBack, ...addressed]);
}

/** Reads a whole company's devices only for a push that goes to a whole company. */
function findCandidates(tx: Transaction, ready: PushRow[], now: Instant): Promise<Recipient[]> {
  const to = (...audiences: PushRow['audience'][]): PushRow[] =>
    ready.filter(({ audience }) => audiences.includes(audience));
  const memberIds = to('member').flatMap(({ memberId }) => memberId ?? []);
  const isCandidate = or(
    and(inArray(members.companyId, companyIdsOf(to('member'))), inArray(members.id, memberIds)),
    and(
      inArray(
        members.companyId,
        companyIdsOf(to('manager', 'other_managers', 'other_supervisors')),
      ),
      inArray(members.role, rolesThatMay('shifts.review')),
    ),
    inArray(members.companyId, companyIdsOf(to('other_members'))),
  );
  return findRecipients(tx, 'PRIMARY', isCandidate, now);
}
