import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  minutesWorked,
  workdayAt,
  type KnownShift,
  type PlannedDay,
} from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { Row, Stat } from '#ui';
import { CutShortCard } from './cut-short-card';
import { DayCard } from './day-card';
import { QueueCards } from './queue-cards';
import { strings } from './strings';
import { WatchCard } from './watch-card';

interface DayInViewProps {
  today: Today;
  shifts: KnownShift[];
  now: Instant;
}

function plannedDaysOf({ days }: Today): PlannedDay[] {
  return days.map((day) => ({
    ...day,
    blocks: day.blocks.map(({ startAt, endAt }) => ({
      startAt: Date.parse(startAt),
      endAt: Date.parse(endAt),
    })),
  }));
}

export function DayInView({ today, shifts, now }: DayInViewProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const day = workdayAt(plannedDaysOf(today), shifts, format.wallClock, now);
  const { month, pay } = today.month;
  return (
    <>
      <DayCard day={day} zones={today.zones} now={now} />
      <QueueCards />
      <CutShortCard today={today} shifts={shifts} now={now} />
      <Row wrap>
        <Stat label={t.workedToday} value={format.duration(minutesWorked(day.shifts, now))} />
        <Stat
          label={t.monthPay(format.monthName(month))}
          value={pay === null ? t.noRate : format.money(pay)}
          color="attention"
        />
      </Row>
      <WatchCard hasZones={today.zones.length > 0} />
    </>
  );
}
