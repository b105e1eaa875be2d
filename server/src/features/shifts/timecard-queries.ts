import { and, eq, gte, sql } from 'drizzle-orm';
import { companies, inList, members, prepared, shifts, type Queryable } from '../../db';

const { companyId, id: memberId, userId, status, lockedUntil } = members;

const selectHolders = (db: Queryable) =>
  db
    .select({ companyId, memberId, userId, status, lockedUntil })
    // A scan, which the optimiser prefers for a small table, would wait on other people's locks.
    .from(members, { forceIndex: 'PRIMARY' })
    .where(and(inList(companyId, 'companyIds'), inList(memberId, 'memberIds')));

export const lockMembers = prepared((db) => selectHolders(db).for('update'));
export const lockFreeMembers = prepared((db) =>
  selectHolders(db).for('update', { skipLocked: true }),
);

export const readCompanies = prepared((db) =>
  db.select().from(companies).where(inList(companies.id, 'companyIds')),
);

export const readShifts = prepared((db) => {
  const ofMembers = and(
    inList(shifts.companyId, 'companyIds'),
    inList(shifts.memberId, 'memberIds'),
  );
  const isRecent = and(
    gte(shifts.startAt, sql.placeholder('earliestStart')),
    gte(shifts.endAt, sql.placeholder('since')),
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
});
