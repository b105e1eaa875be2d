import { addDays, MINUTE, type LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, eq, gte, isNotNull, isNull, max, ne } from 'drizzle-orm';
import {
  companies,
  inList,
  lockCompany,
  openShifts,
  type Database,
  type OpenShiftRow,
  type Queryable,
} from '#db';
import type { Job } from '../../../../feature';
import { changeAsServer } from '../../../company/audit';
import { loadSchedules, scopeOfDays } from '../../schedules';
import { deleteOpenShift, readUntakenShifts, thoseNoLongerNeeded } from './open-shift-rows';

/** Leave can be cancelled after its days. */
const DAYS_BACK = 7;

/**
 * Every reader sees at once that an absentee is due again. This makes it final, or their next absence
 * would bring the shift back: with hours that they may no longer have, and with nobody told.
 */
export const dropUnneededShiftsJob: Job = {
  name: 'drop-unneeded-open-shifts',
  everyMs: MINUTE,
  async run({ db, clock }) {
    const from = addDays(wallClockOf('UTC').dateAt(clock()), -DAYS_BACK);
    for (const companyId of await companiesWithCover(db, from)) {
      if ((await findUnneeded(db, companyId, from)).length === 0) continue;
      await changeAsServer(db, 'open_shift.removed', clock(), async (tx) => {
        await lockCompany(tx, companyId);
        for (const row of await findUnneeded(tx, companyId, from)) await deleteOpenShift(tx, row);
      });
    }
  },
};

const isCoverSince = (from: LocalDate) =>
  and(gte(openShifts.date, from), isNotNull(openShifts.absenteeId));

/** In two steps, since the index starts with the company, and one query would read all history. */
async function companiesWithCover(db: Database, from: LocalDate): Promise<string[]> {
  const { companyId, date, status } = openShifts;
  const recent = await db
    .select({ companyId })
    .from(openShifts)
    .groupBy(companyId)
    .having(gte(max(date), from));
  const ids = recent.map((row) => row.companyId);
  const rows = await db
    .selectDistinct({ companyId })
    .from(openShifts)
    // A deleted company's row goes before its open shifts do, and then there is none to lock.
    .innerJoin(companies, and(eq(companies.id, companyId), isNull(companies.deletedAt)))
    .where(and(inList(companyId, ids), isCoverSince(from), ne(status, 'taken')));
  return rows.map((row) => row.companyId);
}

/** By the published rota, since a draft can be undone. */
async function findUnneeded(
  db: Queryable,
  companyId: string,
  from: LocalDate,
): Promise<OpenShiftRow[]> {
  const rows = await readUntakenShifts(db, companyId, isCoverSince(from));
  if (rows.length === 0) return rows;
  const { range, memberIds } = scopeOfDays(
    rows.flatMap(({ absenteeId: memberId, date }) => (memberId ? { memberId, date } : [])),
  );
  const published = await loadSchedules(db, companyId, range, memberIds);
  return thoseNoLongerNeeded(db, companyId, published, rows);
}
