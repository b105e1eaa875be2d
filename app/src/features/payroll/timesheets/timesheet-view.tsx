import type { Timesheet } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import { useCallback, useMemo, useState, type ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useMembership, useQuery, useToday, type Query } from '#runtime';
import { EmptyState, ListScreen, type ScreenFrameProps } from '#ui';
import { DayDetails } from './day-details';
import { DayRow } from './day-row';
import { listedDays, withVoidedShifts } from './listed-days';
import { SignOffCard } from './sign-off-card';
import { strings } from './strings';
import { TimesheetLinks } from './timesheet-links';
import { TimesheetSummary } from './timesheet-summary';

interface TimesheetViewProps extends ScreenFrameProps {
  query: Query<Timesheet>;
  linkedDate: LocalDate | undefined;
}

/** One person's period, the same for them as for their manager. */
export function TimesheetView({ query, linkedDate, ...frame }: TimesheetViewProps): ReactNode {
  const t = useStrings(strings);
  const { may } = useMembership();
  const today = useToday();
  const [unfolded, setUnfolded] = useState<Record<LocalDate, boolean>>({});
  const timesheet = query.data;
  const { memberId, from, to, days } = timesheet ?? {};
  const voided = useQuery(
    'listVoidedShifts',
    { query: { memberId, from, to } },
    { enabled: Boolean(timesheet) },
  );
  const { wallClock } = useFormat();
  const allDays = useMemo(
    () => withVoidedShifts(days ?? [], voided.data?.items ?? [], wallClock),
    [days, voided.data, wallClock],
  );
  const unfold = useCallback(
    (date: LocalDate, isOpen: boolean) => setUnfolded((others) => ({ ...others, [date]: isOpen })),
    [],
  );

  return (
    <ListScreen
      {...frame}
      above={
        <>
          <LastUpdated query={query} />
          {timesheet && <SignOffCard timesheet={timesheet} />}
          {timesheet && <TimesheetSummary timesheet={timesheet} isBrief={Boolean(linkedDate)} />}
        </>
      }
      items={listedDays(allDays, today, linkedDate)}
      keyOf={(day) => day.date}
      groupOf={(day) => day.date === linkedDate}
      renderItem={(day) => {
        const isOpen = unfolded[day.date] ?? day.date === linkedDate;
        return (
          timesheet && (
            <>
              <DayRow
                day={day}
                range={timesheet}
                showsPay={may('pay.read', memberId)}
                isOpen={isOpen}
                onUnfold={unfold}
              />
              {isOpen && <DayDetails day={day} memberId={timesheet.memberId} />}
            </>
          )
        );
      }}
      empty={
        timesheet ? (
          <EmptyState icon={CalendarDays} title={t.emptyTitle} body={t.emptyBody} />
        ) : (
          <Pending query={query} />
        )
      }
      below={timesheet && <TimesheetLinks timesheet={timesheet} />}
    />
  );
}
