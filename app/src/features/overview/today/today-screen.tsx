import { DAY } from '@attendance/domain/calendar';
import { justEnded } from '@attendance/domain/workday';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useMembership, useToday, useUpdatedAt } from '#runtime';
import { IconButton, Screen } from '#ui';
import { NotificationsOffer } from '../../messaging/pushes';
import { DayInView } from './day-in-view';
import { EndButtons, StartButtons } from './punch-buttons';
import { QueueCards } from './queue-cards';
import { strings } from './strings';
import { useWork } from './use-work';

export default function TodayScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const go = useGo();
  const date = useToday();
  const { company } = useMembership();
  const { query, today, shifts, openShift, now } = useWork();
  const isStale = now - (useUpdatedAt(query) ?? now) > DAY;

  // Until it is known whether a shift is open, either button could be the wrong one.
  const startButtons = today && (
    <StartButtons
      hasZones={today.zones.length > 0}
      isOnBreak={justEnded(shifts, now)?.endMethod === 'break'}
    />
  );

  return (
    <Screen
      title={t.title}
      eyebrow={`${format.longDay(date)} · ${company.name}`}
      actions={
        <IconButton
          label={t.mySchedule}
          icon={CalendarDays}
          color="primary"
          onPress={() => go.to('MySchedule')}
        />
      }
      footer={openShift ? <EndButtons /> : startButtons}
    >
      {isStale && <LastUpdated query={query} />}
      {today ? (
        <DayInView today={today} shifts={shifts} now={now} />
      ) : (
        <>
          <QueueCards />
          <Pending query={query} />
        </>
      )}
      {openShift && <NotificationsOffer />}
    </Screen>
  );
}
