import type { LocalDate } from '@attendance/domain/calendar';
import { withoutNotes, type DayException } from '@attendance/domain/schedules';
import { like, type SQL } from 'drizzle-orm';
import { inList, insertAll, matching, rotaDrafts, scheduleExceptions, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { groupBy } from '../../../lib/group-by';
import { watchThrough } from '../../identity/writes';

export interface MemberDay {
  memberId: string;
  date: LocalDate;
}

/** One condition for each date. */
function rowsOf(
  table: typeof scheduleExceptions | typeof rotaDrafts,
  companyId: string,
  days: readonly MemberDay[],
): (SQL | undefined)[] {
  return [...groupBy(days, (day) => day.date)].map(([date, ofDate]) => {
    const memberIds = ofDate.map(({ memberId }) => memberId);
    return matching(table, { companyId, date }, inList(table.memberId, memberIds));
  });
}

/** Call it with the company locked. The log names a day's first site and job, and keeps no note. */
export function watchDays(
  tx: Transaction,
  companyId: string,
  days: readonly MemberDay[],
): Promise<void> {
  return watchThrough(tx, 'day', ['companyId', 'memberId', 'date'], async () => {
    const rows: (typeof scheduleExceptions.$inferSelect)[][] = [];
    for (const which of rowsOf(scheduleExceptions, companyId, days))
      rows.push(await tx.select().from(scheduleExceptions).where(which));
    return rows.flat().map(({ blocks, ...day }) => ({
      ...day,
      blocks: withoutNotes(blocks),
      zoneId: blocks.find(({ zoneId }) => zoneId)?.zoneId,
      jobId: blocks.find(({ jobId }) => jobId)?.jobId,
    }));
  });
}

/** Stores published days. Each takes the place of its draft, which would otherwise undo it later. */
export async function putDays(
  tx: Transaction,
  companyId: string,
  days: readonly DayException[],
): Promise<void> {
  await watchDays(tx, companyId, days);
  const rows = days.flatMap(({ memberId, date, blocks }) =>
    blocks ? { companyId, memberId, date, blocks } : [],
  );
  await insertAll(tx, scheduleExceptions, rows, [scheduleExceptions.blocks]);
  const usual = days.filter(({ blocks }) => !blocks);
  for (const which of rowsOf(scheduleExceptions, companyId, usual))
    await tx.delete(scheduleExceptions).where(which);
  await dropDrafts(tx, companyId, days);
}

export async function dropDrafts(
  tx: Transaction,
  companyId: string,
  days: readonly MemberDay[],
): Promise<void> {
  for (const which of rowsOf(rotaDrafts, companyId, days)) await tx.delete(rotaDrafts).where(which);
}

export async function eraseBlockNotes(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
): Promise<void> {
  const { blocks } = scheduleExceptions;
  const noted = await tx
    .select()
    .from(scheduleExceptions)
    .where(matching(scheduleExceptions, { companyId, memberId }, like(blocks, '%"note":%')))
    .for('update');
  const rows = noted.map((day) => ({ ...day, blocks: [...withoutNotes(day.blocks)] }));
  await insertAll(tx, scheduleExceptions, rows, [blocks]);
}
