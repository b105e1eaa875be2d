import { MAX_OPEN_SHIFTS, type OpenShift } from '@attendance/contract';
import type { DateRange, Instant, LocalDate } from '@attendance/domain/calendar';
import {
  placeBlock,
  standsFor,
  withHolidayWork,
  withoutNotes,
  type Block,
  type Schedules,
  type ShiftMove,
} from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { between, gte, ne, type SQL } from 'drizzle-orm';
import {
  insertAll,
  matching,
  openShifts,
  type CompanyRow,
  type OpenShiftRow,
  type Queryable,
  type Transaction,
} from '#db';
import type { Reach } from '../../../../callers';
import { found, Refusal } from '../../../../refusal';
import { record, recordRows, type AuditedRow } from '../../../identity/writes';
import { loadRota, scopeOfDays } from '../../schedules';
import type { Crew } from '../read-crew';
import { hasLeftBy, readAbsentees } from './read-absentees';

export const isOnDays = ({ from, to }: DateRange): SQL => between(openShifts.date, from, to);

/** Earliest first. It has those that a draft has filled, too. */
export async function readUntakenShifts(
  db: Queryable,
  companyId: string,
  which: SQL | undefined,
): Promise<OpenShiftRow[]> {
  const rows = await db
    .select()
    .from(openShifts)
    .where(matching(openShifts, { companyId }, ne(openShifts.status, 'taken'), which))
    .orderBy(openShifts.id);
  return rows.sort((a, b) => (a.date + a.block.start).localeCompare(b.date + b.block.start));
}

/**
 * The rota decides which are open: not one that its taker's draft still has, nor one whose absentee
 * is due again. So nothing that changes drafts, leave or employment has to know of open shifts.
 */
export async function readOpenShifts(
  db: Queryable,
  company: CompanyRow,
  which: SQL | undefined,
): Promise<OpenShiftRow[]> {
  const rows = await readUntakenShifts(db, company.id, which);
  const days = rows.flatMap(({ date, takerId, absenteeId }) =>
    [takerId, absenteeId].flatMap((memberId) => (memberId ? { memberId, date } : [])),
  );
  if (days.length === 0) return rows;
  const { range, memberIds } = scopeOfDays(days);
  const { drafted } = await loadRota(db, company, range, memberIds);
  const unneeded = new Set(await thoseNoLongerNeeded(db, company.id, drafted, rows));
  return rows.filter((row) => !isFilledIn(drafted, row) && !unneeded.has(row));
}

/** Those whose absentee is due again. */
export async function thoseNoLongerNeeded(
  db: Queryable,
  companyId: string,
  schedules: Schedules,
  rows: readonly OpenShiftRow[],
): Promise<OpenShiftRow[]> {
  const notOnLeave = ({ absenteeId, date }: OpenShiftRow): string[] =>
    absenteeId && !schedules.absenceOf(absenteeId, date) ? [absenteeId] : [];
  const people = await readAbsentees(db, companyId, [...new Set(rows.flatMap(notOnLeave))]);
  const hasLeft = (id: string, date: LocalDate): boolean =>
    people.some((person) => person.id === id && hasLeftBy(person, date));
  return rows.filter((row) => notOnLeave(row).some((id) => !hasLeft(id, row.date)));
}

export function isFilledIn(schedules: Schedules, { takerId, date, block }: OpenShiftRow): boolean {
  return (
    takerId !== null &&
    schedules
      .blocksOf(takerId)(date)
      .some((held) => standsFor(held, block))
  );
}

/** One that is for everyone is within any reach. */
export async function findOpenShift(
  db: Queryable,
  company: CompanyRow,
  { teamIds }: Pick<Reach, 'teamIds'>,
  id: string,
): Promise<{ shift: OpenShiftRow; isOpen: boolean }> {
  const isIt = matching(openShifts, { companyId: company.id, id });
  const shift = found(await db.select().from(openShifts).where(isIt));
  if (teamIds && shift.teamId && !teamIds.includes(shift.teamId)) throw new Refusal('not_found');
  return { shift, isOpen: (await readOpenShifts(db, company, isIt)).length > 0 };
}

export function presentOpenShift(row: OpenShiftRow, isOpen = true): OpenShift {
  return { ...row, status: !isOpen ? 'taken' : row.claimId ? 'claimed' : row.status };
}

export function hasEnded(
  company: CompanyRow,
  { date, block }: { date: LocalDate; block: Block },
  now: Instant,
): boolean {
  return placeBlock(wallClockOf(company.timeZone), date, block).endAt <= now;
}

export function moveTo(
  toId: string,
  { date, block }: { date: LocalDate; block: Block },
  { holidays }: Crew,
): ShiftMove {
  return { toId, date, blocks: withHolidayWork([block], date, holidays, []) };
}

/** Leave uncovers a day that is published already, so its cover should not wait for the next publishing. */
export function givesAsDraft({ status, absenteeId }: OpenShiftRow): boolean {
  return status === 'draft' && !absenteeId;
}

export async function insertOpenShifts(
  tx: Transaction,
  company: CompanyRow,
  rows: OpenShiftRow[],
  now: Instant,
): Promise<void> {
  const today = wallClockOf(company.timeZone).dateAt(now);
  const standing = await tx.$count(
    openShifts,
    matching(
      openShifts,
      { companyId: company.id },
      gte(openShifts.date, today),
      ne(openShifts.status, 'taken'),
    ),
  );
  if (standing + rows.length > MAX_OPEN_SHIFTS) throw new Refusal('too_many_open_shifts');
  await insertAll(tx, openShifts, rows);
  for (const row of rows) record(tx, 'open_shift', auditedOpenShift(row));
}

export async function saveOpenShift(
  tx: Transaction,
  before: OpenShiftRow,
  changes: Partial<OpenShiftRow>,
): Promise<OpenShiftRow> {
  const { companyId, id, revision } = before;
  const set = { ...changes, revision: revision + 1 };
  await tx.update(openShifts).set(set).where(matching(openShifts, { companyId, id }));
  const after = { ...before, ...set };
  recordRows(tx, 'open_shift', {
    key: ['id'],
    before: [auditedOpenShift(before)],
    after: [auditedOpenShift(after)],
  });
  return after;
}

export async function deleteOpenShift(tx: Transaction, row: OpenShiftRow): Promise<void> {
  await tx.delete(openShifts).where(matching(openShifts, { companyId: row.companyId, id: row.id }));
  recordRows(tx, 'open_shift', { key: ['id'], before: [auditedOpenShift(row)], after: [] });
}

function auditedOpenShift(row: OpenShiftRow): AuditedRow {
  const { companyId, id, date, block, teamId, needsApproval, status, takerId } = row;
  return {
    companyId,
    id,
    date,
    teamId,
    needsApproval,
    status: takerId && status !== 'taken' ? 'drafted' : status,
    blocks: withoutNotes([block]),
    zoneId: block.zoneId,
    jobId: block.jobId,
  };
}
