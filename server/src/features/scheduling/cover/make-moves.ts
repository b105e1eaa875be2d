import type { Instant } from '@attendance/domain/calendar';
import {
  daysAfterMoves,
  standsFor,
  withoutNotes,
  type MovedDay,
  type ShiftMove,
} from '@attendance/domain/schedules';
import { and, eq } from 'drizzle-orm';
import { openShifts, type CompanyRow, type Transaction } from '#db';
import { publishDays, saveDrafts, type Publishing } from '../schedules';
import { newOpenShift } from './open-shifts/change-open-shifts';
import { insertOpenShifts, readUntakenShifts, saveOpenShift } from './open-shifts/open-shift-rows';
import type { Crew } from './read-crew';

/** Call it with the company locked. Drafts of those days move too, or publishing them would undo it. */
export async function publishMoves(
  tx: Transaction,
  company: CompanyRow,
  crew: Crew,
  moves: readonly ShiftMove[],
  telling: Publishing,
): Promise<void> {
  const { published, drafted, drafts } = crew;
  await publishDays(tx, company, daysAfterMoves(published, moves), telling);
  const redrafted = daysAfterMoves(drafted, moves).filter((day) =>
    drafts.some(({ memberId, date }) => memberId === day.memberId && date === day.date),
  );
  await saveDrafts(tx, company, redrafted);
  for (const day of redrafted) await openDisplaced(tx, company, crew, day, telling.now);
}

/** People cannot see their drafts. A drafted shift that has made way still needs someone, so it opens. */
async function openDisplaced(
  tx: Transaction,
  company: CompanyRow,
  { published, drafted, people }: Crew,
  { memberId, date, blocks: kept }: MovedDay,
  now: Instant,
): Promise<void> {
  const known = published.blocksOf(memberId)(date);
  const displaced = drafted
    .blocksOf(memberId)(date)
    .filter((block) => !kept.includes(block) && !known.some((one) => standsFor(one, block)));
  if (displaced.length === 0) return;

  const isTheirs = and(eq(openShifts.date, date), eq(openShifts.takerId, memberId));
  const given = await readUntakenShifts(tx, company.id, isTheirs);
  const teamId = people.get(memberId)?.teamId ?? null;
  for (const block of withoutNotes(displaced)) {
    const source = given.find((shift) => standsFor(block, shift.block));
    if (source) await saveOpenShift(tx, source, { takerId: null });
    else {
      const shift = newOpenShift(company, { date, block, teamId }, {}, now);
      await insertOpenShifts(tx, company, [shift], now);
    }
  }
}
