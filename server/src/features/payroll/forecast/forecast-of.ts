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
  /** With these, each person has a second forecast, which has them too. */
  supposed?: readonly DayException[];
}

interface Variant {
  schedules: Schedules;
  /** By member, the days that are not published. */
  unpublished: Map<string, DayException[]>;
}

/** Everyone's forecast, by name. */
export async function* forecastOf(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  { now, memberIds, withDrafts, supposed }: ForecastScope,
): AsyncGenerator<MemberForecast[]> {
  const variants: Variant[] = [];
  async function loadSchedules(reach: DateRange): Promise<Schedules[]> {
    const rota = await loadRota(db, company, reach, memberIds);
    const [schedules, drafts] = withDrafts ? [rota.drafted, rota.drafts] : [rota.published, []];
    variants.push({ schedules, unpublished: groupByMember(drafts) });
    if (supposed)
      variants.push({
        schedules: schedules.withDays(supposed),
        unpublished: groupByMember([...drafts, ...supposed]),
      });
    return variants.map((variant) => variant.schedules);
  }

  const unavailability = await loadUnavailability(db, company.id, range, memberIds);
  const days = { dates: datesIn(range), today: wallClockOf(company.timeZone).dateAt(now) };
  for await (const planned of plannedFiguresOf(db, company, range, {
    now,
    memberIds,
    loadSchedules,
  }))
    yield planned.map(({ breaches, figures, hasRow }, index) => {
      const { id } = figures.member;
      const { schedules, unpublished } = variants[index] as Variant;
      const warnings = [
        ...breaches,
        ...unavailabilityWarningsOf(schedules, id, days, unavailability.get(id)),
        ...leaveWarningsOf(schedules, id, { ...days, unpublished: unpublished.get(id) ?? [] }),
      ];
      return { figures, hasRow, warnings: warnings.sort((a, b) => a.date.localeCompare(b.date)) };
    });
}
