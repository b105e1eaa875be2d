import type { DateRange } from '@attendance/domain/calendar';
import type { PayShift, Totals } from '@attendance/domain/pay';
import type { CompanyRow, Queryable } from '../../db';
import { Refusal } from '../../refusal';
import { loadSchedules } from '../schedules';
import { readBriefShifts } from '../shifts';
import { readBatch } from './read-batch';
import { readRoster } from './read-roster';
import { reckonerFor } from './reckon';
import { loadCalendar } from './terms';

/** A person's totals if their shifts were as `suppose` returns them. */
export type TotalsSupposing = (
  memberId: string,
  suppose: (stored: readonly PayShift[]) => readonly PayShift[],
) => Totals;

/** Reads the members' records once, so that any number of suppositions cost no further query. */
export async function supposeShifts(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds: readonly string[],
): Promise<TotalsSupposing> {
  const [calendar, roster] = await Promise.all([
    loadCalendar(db, company, range, {}),
    readRoster(db, company, range, memberIds),
  ]);
  const [batch, schedules] = await Promise.all([
    readBatch(db, company, calendar, roster, readBriefShifts),
    loadSchedules(db, company.id, calendar.reach, memberIds),
  ]);
  const reckon = reckonerFor(company, calendar, schedules);
  const recordsOf = new Map(Array.from(batch, (records) => [records.member.id, records]));

  return (memberId, suppose) => {
    const records = recordsOf.get(memberId);
    if (!records) throw new Refusal('not_found');
    const shifts = [...suppose(records.shifts)].sort((a, b) => a.startAt - b.startAt);
    return reckon({ ...records, shifts }).figures.totals;
  };
}
