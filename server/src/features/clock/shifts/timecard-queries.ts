import { MAX_SHIFT_LENGTH } from '@attendance/domain/shifts';
import { and, eq, gte, or, sql, type SQL } from 'drizzle-orm';
import { inList, members, prepared, shifts, users, type Queryable, type Slots } from '#db';
import { spellColumns } from '../../company/memberships';

type Holders = Slots<'companyIds' | 'memberIds'>;

const { companyId, id: memberId, userId, role, status, lockedUntil } = members;

/** A subquery, because `for update` would lock a joined account too. */
const consentOf = (db: Queryable): SQL<0 | 1 | null> =>
  sql`${db.select({ given: users.locationConsent }).from(users).where(eq(users.id, userId))}`;

const selectHolders = (db: Queryable, { companyIds, memberIds }: Holders) =>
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
    .where(and(inList(companyId, companyIds), inList(memberId, memberIds)));

export const lockMembers = prepared((db, holders: Holders) =>
  selectHolders(db, holders).for('update'),
);

export const lockFreeMembers = prepared((db, holders: Holders) =>
  selectHolders(db, holders).for('update', { skipLocked: true }),
);

export const readShiftsSince = prepared(
  (db, { companyIds, memberIds, since }: Holders & Slots<'since'>) => {
    const ofMembers = and(inList(shifts.companyId, companyIds), inList(shifts.memberId, memberIds));
    const isRecent = and(
      gte(shifts.startAt, sql`${since} - ${MAX_SHIFT_LENGTH}`),
      // One that was voided while open has no end, and may be restored.
      or(gte(shifts.endAt, since), eq(shifts.voided, true)),
    );
    const closed = db
      .select()
      .from(shifts, { forceIndex: 'PRIMARY' })
      .where(and(ofMembers, isRecent));
    // By its own key, since an open shift is of any age if no server ran to close it.
    const open = db
      .select()
      .from(shifts, { forceIndex: 'one_open_shift' })
      .where(and(ofMembers, eq(shifts.isOpen, 1)));
    return closed.unionAll(open);
  },
);
