import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import {
  members,
  ofMembers,
  prepared,
  shifts,
  users,
  type MemberSlots,
  type Queryable,
  type Slots,
} from '#db';
import { spellColumns } from '../../company/memberships';

const { companyId, id: memberId, userId, role, status, lockedUntil } = members;

/** A subquery, because `for update` would lock a joined account too. */
const consentOf = (db: Queryable): SQL<0 | 1 | null> =>
  sql`${db.select({ given: users.locationConsent }).from(users).where(eq(users.id, userId))}`;

const selectHolders = (db: Queryable, holders: MemberSlots) =>
  db
    .select({
      companyId,
      memberId,
      userId,
      role,
      status,
      lockedUntil,
      ...spellColumns,
      locationConsent: consentOf(db),
    })
    // A scan, which the optimiser prefers for a small table, would wait on other people's locks.
    .from(members, { forceIndex: 'PRIMARY' })
    .where(ofMembers(holders, { companyId, memberId }));

export const lockMembers = prepared((db, holders: MemberSlots) =>
  selectHolders(db, holders).for('update'),
);

export const lockFreeMembers = prepared((db, holders: MemberSlots) =>
  selectHolders(db, holders).for('update', { skipLocked: true }),
);

export const readShiftsSince = prepared(
  (db, { since, ...holders }: MemberSlots & Slots<'since'>) => {
    const isTheirs = ofMembers(holders, shifts);
    const isRecent = and(
      gte(shifts.startAt, sql`${since} - ${MAX_SHIFT_LENGTH}`),
      // One that was voided while open has no end, and may be restored.
      or(gte(shifts.endAt, since), eq(shifts.voided, true)),
    );
    const closed = db
      .select()
      .from(shifts, { forceIndex: 'PRIMARY' })
      .where(and(isTheirs, isRecent));
    // By its own key, since an open shift is of any age if no server ran to close it.
    const open = db
      .select()
      .from(shifts, { forceIndex: 'one_open_shift' })
      .where(and(isTheirs, eq(shifts.isOpen, 1)));
    return closed.unionAll(open);
  },
);
