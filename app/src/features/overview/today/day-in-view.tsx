import type { Today } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { paidTimeSoFar } from '@attendance/domain/pay';
import { workdayAt, type KnownShift } from '@attendance/domain/workday';
import type { ReactNode } from 'react';
import { openShiftOf, plannedDaysOf, workSoFar, type KnownMeal } from '#client';
import { useFormat, useStrings } from '#i18n';
import { useClient, useSignal } from '#runtime';
import { Row, Stat } from '#ui';
import { LeaveShortcuts } from '../../scheduling/leave';
import { DayCard } from './day-card';
import { EndRequests } from './end-requests';
import { JobCard } from './job-card';
import { MealNotice } from './meal-notice';
import { PaidTimeNote } from './paid-time-note';
import { QueueCards } from './queue-cards';
import { strings } from './strings';
import { WatchCard } from './watch-card';

interface DayInViewProps {
  today: Today;
  shifts: KnownShift[];
  meal: KnownMeal | null;
  now: Instant;
}

export function DayInView({ today, shifts, meal, now }: DayInViewProps): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const day = workdayAt(plannedDaysOf(today), shifts, format.wallClock, now);
  const work = useSignal(useClient().work);
  const paid = work && paidTimeSoFar(workSoFar(work, now), day.shifts[0]?.startAt ?? Infinity);
  const paidMinutes = paid?.minutes ?? 0;
  const planned = today.days.find(({ date }) => date === day.date);
  const { month, pay } = today.month;
  const hasHours = today.days.some(({ date, hours }) => date === day.date && hours.length > 0);
  return (
    <>
      <DayCard
        day={day}
        hasHours={hasHours}
        zones={today.zones}
        paidMinutes={paidMinutes}
        now={now}
      />
      <QueueCards />
      {meal && <MealNotice meal={meal} now={now} />}
      <JobCard jobs={today.jobs} shift={openShiftOf(shifts)} />

      <Row wrap>
        <Stat label={t.workedToday} value={format.duration(paidMinutes)} />
        <Stat
          label={t.monthPay(format.monthName(month))}
          value={pay === null ? t.noRate : format.money(pay)}
          color="attention"
        />
      </Row>
      {paid && <PaidTimeNote paid={paid} />}
      <EndRequests requests={today.endRequests} />
      <WatchCard hasZones={today.zones.length > 0} />
      {planned && <LeaveShortcuts day={planned} sickTypeId={today.sickTypeId} />}
    </>
  );
}
