import type { DateRange } from '@attendance/domain/calendar';
import type { PayShift, Totals } from '@attendance/domain/pay';
import type { CompanyRow, Queryable } from '#db';
import { Refusal } from '../../../refusal';
import { loadSchedules } from '../../scheduling/schedules';
import { calculatorFor } from './calculate-figures';
import { loadCalendar } from './load-calendar';
import { readBatch, type MemberRecords } from './read-batch';
import { readPayShifts } from './read-pay-shifts';
import { readRoster } from './read-roster';

/** A person's totals if their shifts were as `change` returns them. */
export type TotalsPreview = (
  memberId: string,
  change: (stored: readonly PayShift[]) => readonly PayShift[],
) => Totals;

/** Reads the members' records once, so that any number of previews cost no further query. */
export async function previewShifts(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  memberIds: readonly string[],
): Promise<TotalsPreview> {
  const [calendar, roster] = await Promise.all([
    loadCalendar(db, company, range, {}, memberIds),
    readRoster(db, company, range, memberIds),
  ]);
  const [batch, schedules] = await Promise.all([
    readBatch(db, company, calendar, roster, readPayShifts),
    loadSchedules(db, company.id, calendar.reach, memberIds),
  ]);
  const calculate = calculatorFor(company, calendar, schedules);
  const recordsOf = new Map<string, MemberRecords<PayShift>>();
  for await (const records of batch) recordsOf.set(records.member.id, records);

  return (memberId, change) => {
    const records = recordsOf.get(memberId);
    if (!records) throw new Refusal('not_found');
    const shifts = [...change(records.shifts)].sort((a, b) => a.startAt - b.startAt);
    return calculate({ ...records, shifts }).figures.totals;
  };
}
