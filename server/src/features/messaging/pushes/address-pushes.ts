import { rolesThatMay } from '@attendance/contract';
import { SECOND, type Instant } from '@attendance/domain/calendar';
import { and, eq, gt, inArray, lte, or } from 'drizzle-orm';
import {
  deleteByKeys,
  insertAll,
  members,
  newId,
  ofMembers,
  pushes,
  type PushRow,
  type Transaction,
} from '#db';
import type { Job } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { isInAudience } from './audiences';
import { claimPushes, companyIdsOf } from './claim-pushes';
import { groupPushes } from './group-pushes';
import { findRecipients, type Recipient } from './recipients';

const BATCH = 500;
const BATCHES_A_TURN = 10;
/** A push to more people is addressed in parts, and other companies' pushes pass between them. */
const MEMBERS_AT_ONCE = 500;

/** Turns each push for an audience into one for each of its devices. */
export const addressPushesJob: Job = {
  name: 'address-pushes',
  everyMs: SECOND / 2,
  async run({ db, clock }) {
    for (let batch = 0; batch < BATCHES_A_TURN; batch++) {
      const now = clock();
      const claimed = await claimPushes(db, { service: null, now, limit: BATCH }, (tx, rows) =>
        address(tx, rows, now),
      );
      if (claimed.length === 0) return undefined;
    }
    return 'more';
  },
};

const isForEveryone = ({ audience }: PushRow): boolean => audience === 'other_members';

function toDevices(push: PushRow, recipients: Recipient[], now: Instant): PushRow[] {
  return recipients
    .filter((recipient) => isInAudience(push, recipient))
    .map(({ service, sessionHash }) => ({ ...push, id: newId(now), service, sessionHash }));
}

async function address(tx: Transaction, claimed: PushRow[], now: Instant): Promise<void> {
  const fresh = claimed.filter(({ expiresAt }) => expiresAt > now);
  const { ready, heldBack } = await groupPushes(tx, fresh, now);
  const forSome = ready.filter((push) => !isForEveryone(push));
  const recipients = await findCandidates(tx, forSome, now);
  const rows = [...heldBack, ...forSome.flatMap((push) => toDevices(push, recipients, now))];

  const forEveryone = groupBy(ready.filter(isForEveryone), ({ companyId }) => companyId);
  for (const [first, ...later] of forEveryone.values())
    if (first) rows.push(...(await addressNextPart(tx, first, now)), ...later);

  await deleteByKeys(tx, pushes, claimed);
  await insertAll(tx, pushes, rows);
}

/** A row for each device of the next members, and the push itself again if there are more. */
async function addressNextPart(tx: Transaction, push: PushRow, now: Instant): Promise<PushRow[]> {
  const isLeft = and(
    eq(members.companyId, push.companyId),
    gt(members.id, push.addressedThrough ?? ''),
  );
  const [last] = await tx
    .select({ id: members.id })
    .from(members, { forceIndex: 'PRIMARY' })
    .where(isLeft)
    .orderBy(members.id)
    .limit(1)
    .offset(MEMBERS_AT_ONCE - 1);
  const isInPart = and(isLeft, last && lte(members.id, last.id));
  const addressed = toDevices(push, await findRecipients(tx, 'members', isInPart, now), now);
  return last ? [...addressed, { ...push, addressedThrough: last.id }] : addressed;
}

function findCandidates(tx: Transaction, ready: PushRow[], now: Instant): Promise<Recipient[]> {
  const to = (...audiences: PushRow['audience'][]): PushRow[] =>
    ready.filter(({ audience }) => audiences.includes(audience));
  // As two lists, MySQL would look for every member in every company.
  const named = [...groupBy(to('member'), ({ companyId }) => companyId)].map(([companyId, own]) =>
    ofMembers(
      { companyId, memberIds: own.flatMap(({ memberId }) => memberId ?? []) },
      { companyId: members.companyId, memberId: members.id },
    ),
  );
  const isCandidate = or(
    ...named,
    and(
      inArray(
        members.companyId,
        companyIdsOf(to('manager', 'other_managers', 'other_supervisors')),
      ),
      inArray(members.role, rolesThatMay('shifts.review')),
    ),
  );
  return findRecipients(tx, 'members', isCandidate, now);
}
