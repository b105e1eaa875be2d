import { addDays } from '@attendance/domain/calendar';
import { identicalBlocks, type Schedules } from '@attendance/domain/schedules';
import { insertAll, rotaDrafts, type CompanyRow, type Transaction } from '#db';
import { dropDrafts, type MemberDay } from './day-rows';
import { findOverlaps, overlapRefusal } from './overlaps';
import { prepareDays, type DayChange } from './prepare-days';

/** Call it with the company locked. It saves all of them, or refuses. */
export async function saveDrafts(
  tx: Transaction,
  company: CompanyRow,
  changes: readonly DayChange[],
): Promise<void> {
  if (changes.length === 0) return;
  const { rota, range, people, days, revise } = await prepareDays(tx, company, changes);
  const after = rota.drafted.withDays(days);

  const [overlap] = await findOverlaps(rota.drafted, after, range, people);
  if (overlap) {
    const dates = [overlap.date, addDays(overlap.date, -1)];
    const index = days.findIndex(
      ({ memberId, date }) => memberId === overlap.memberId && dates.includes(date),
    );
    throw overlapRefusal(`days.${index}.blocks`, overlap);
  }

  const departsFrom =
    (schedules: Schedules) =>
    ({ memberId, date }: MemberDay): boolean =>
      !identicalBlocks(schedules.blocksOf(memberId)(date), after.blocksOf(memberId)(date));
  const isDraft = departsFrom(rota.published);
  const rows = days.filter(isDraft).map((day) => ({ ...day, companyId: company.id }));
  await insertAll(tx, rotaDrafts, rows, [rotaDrafts.blocks]);
  await dropDrafts(
    tx,
    company.id,
    days.filter((day) => !isDraft(day)),
  );
  await revise(days.filter(departsFrom(rota.drafted)));
}
