import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { minutesWorked, workdayAt, type KnownShift } from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { plannedDaysOf } from '#client';
import { useFormat, useStrings } from '#i18n';
import { Row, Stat } from '#ui';

import { DayCard } from './day-card';
import { EndRequests } from './end-requests';
import { QueueCards } from './queue-cards';
import { strings } from './strings';
import { WatchCard } from './watch-card';

interface DayInViewProps {
  today: Today;
  shifts: KnownShift[];
  now: Instant;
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

      <Row wrap>
        <Stat label={t.workedToday} value={format.duration(minutesWorked(day.shifts, now))} />
        <Stat
          label={t.monthPay(format.monthName(month))}
          value={pay === null ? t.noRate : format.money(pay)}
          color="attention"
        />
      </Row>
      <EndRequests requests={today.endRequests} />
      <WatchCard hasZones={today.zones.length > 0} />
    </>
  );
}
