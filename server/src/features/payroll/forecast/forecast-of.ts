import { datesIn, type DateRange, type Instant } from '@attendance/domain/calendar';
import {
  leaveWarningsOf,
  unavailabilityWarningsOf,
  type DayException,
  type DayWarning,
  type Schedules,
} from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { loadRota } from '../../scheduling/schedules';
import { loadUnavailability } from '../../scheduling/unavailability';
import { plannedFiguresOf, type PlannedFigures } from '../figures';

export interface MemberForecast extends Omit<PlannedFigures, 'breaches'> {
  /** By date. */
  warnings: DayWarning[];
}

export interface ForecastScope {
  now: Instant;
  memberIds?: readonly string[];
  withDrafts: boolean;
  /** Alternatives, each some days to suppose on top of the rota. */
  supposed?: readonly (readonly DayException[])[];
}

/** Everyone's forecast, by name, and then one for each alternative. Null where it has no day of theirs. */
export async function* forecastOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  { now, memberIds, withDrafts, supposed = [] }: ForecastScope,
): AsyncGenerator<(MemberForecast | null)[]> {
  let variants: Schedules[] = [];
  let draftsOf = new Map<string, DayException[]>();
  async function loadSchedules(reach: DateRange): Promise<Schedules[]> {
    const rota = await loadRota(db, company, reach, memberIds);
    const [schedules, drafts] = withDrafts ? [rota.drafted, rota.drafts] : [rota.published, []];
    draftsOf = groupByMember(drafts);
    variants = [schedules, ...supposed.map((days) => schedules.withDays(days))];
    return variants;
  }

  const unavailability = await loadUnavailability(db, company.id, range, memberIds);
  const days = { dates: datesIn(range), today: wallClockOf(company.timeZone).dateAt(now) };
  const supposedOf = supposed.map(groupByMember);
  const everyone = plannedFiguresOf(db, company, range, { now, memberIds, loadSchedules });
  for await (const { memberId: id, under } of everyone)
    yield variants.map((schedules, index) => {
      const theirs = index === 0 ? [] : supposedOf[index - 1]?.get(id);
      if (!theirs) return null;
      const { breaches, figures, hasRow } = under(index);
      const unpublished = theirs.concat(draftsOf.get(id) ?? []);
      const warnings = [
        ...breaches,
        ...unavailabilityWarningsOf(schedules, id, days, unavailability.get(id)),
        ...leaveWarningsOf(schedules, id, { dates: days.dates, today: days.today, unpublished }),
      ];
      return { figures, hasRow, warnings: warnings.sort((a, b) => a.date.localeCompare(b.date)) };
    });
}
