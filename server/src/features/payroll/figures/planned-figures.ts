import { expectedDaysIn, workAsPlanned } from '@attendance/domain/attendance';
import { addDays, type DateRange, type Instant } from '@attendance/domain/calendar';
import {
  breachesIn,
  hasLimits,
  rangeBearingOnLimits,
  type Breach,
} from '@attendance/domain/limits';
import type { PayShift } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import type { CompanyRow, Queryable } from '#db';
import { readWorkLimits } from '../../scheduling/limits';
import { calculatorFor } from './calculate-figures';
import { DAYS_AT_ONCE } from './figures-of';
import { loadCalendar } from './load-calendar';
import type { MemberFigures } from './member-figures';
import { readBatch } from './read-batch';
import { readPayShifts, type ShiftsByMember } from './read-pay-shifts';
import { readRoster } from './read-roster';

export interface PlannedFigures {
  figures: MemberFigures<PayShift>;
  breaches: Breach[];
  hasRow: boolean;
}

interface Plans {
  now: Instant;
  /** Everyone, if left out. */
  memberIds?: readonly string[];
  /** The rotas to compare, each right for these days. */
  loadSchedules: (reach: DateRange) => Promise<Schedules[]>;
}

/**
 * Each person's figures under any of some rotas, on the shifts so far and the rest as planned.
 * Their records are read once.
 */
export async function* plannedFiguresOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  { now, memberIds, loadSchedules }: Plans,
): AsyncGenerator<{ memberId: string; under: (rota: number) => PlannedFigures }> {
  const [calendar, roster, limits] = await Promise.all([
    loadCalendar(db, company, range, {}, memberIds),
    readRoster(db, company, range, memberIds),
    readWorkLimits(db, company.id),
  ]);
  const { wallClock } = calendar;
  const wider = hasLimits(limits) ? calendar.over(rangeBearingOnLimits(range, limits)) : null;
  const { reach, shiftSpan } = wider ?? calendar;
  const readShifts: ShiftsByMember<PayShift> = (from, which) =>
    readPayShifts(from, { ...which, ...shiftSpan });

  const expectations = { wallClock, holidays: calendar.terms.holidays, graceMinutesOn: () => 0 };
  const [yesterday, lastDate] = [
    addDays(wallClock.dateAt(now), -1),
    wallClock.dateAt(shiftSpan.endAt),
  ];
  const firstDate = addDays(wallClock.dateAt(shiftSpan.startAt), -1);
  const ahead = { from: yesterday > firstDate ? yesterday : firstDate, to: lastDate };
  const rotas = (await loadSchedules(reach)).map((schedules) => ({
    schedules,
    calculate: calculatorFor(company, calendar, schedules),
    daysOf: ahead.from <= ahead.to ? expectedDaysIn(ahead, { ...expectations, schedules }) : null,
  }));

  const batchSize = Math.ceil(DAYS_AT_ONCE / (calendar.countedDays.length + 7));
  while (roster.length > 0) {
    const batch = await readBatch(db, company, calendar, roster.splice(0, batchSize), readShifts);
    for await (const records of batch) {
      const { member, employments } = records;
      const under = (rota: number): PlannedFigures => {
        const { schedules, calculate, daysOf } = rotas[rota] as (typeof rotas)[number];
        const shifts = workAsPlanned(records.shifts, daysOf?.(member.id, employments) ?? [], now);
        const work = { shifts, blocksOn: schedules.blocksOf(member.id) };
        const breaches = wider ? breachesIn(range, limits, wider, work) : [];
        return { ...calculate({ ...records, shifts }), breaches };
      };
      yield { memberId: member.id, under };
    }
  }
}
