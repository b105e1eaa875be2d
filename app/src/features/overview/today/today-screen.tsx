import { DAY, floorToMinute } from '@attendance/domain/calendar';
import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import {
  LastUpdated,
  Pending,
  useGo,
  useMembership,
  useToday,
  useUpdatedAt,
  useWhen,
} from '#runtime';
import { IconButton, Notice, Screen } from '#ui';
import { looseEndStrings } from '../../clock/loose-ends';
import { NotificationsOffer } from '../../messaging/pushes';
import { DayInView } from './day-in-view';
import { LooseEndCard } from './loose-end-card';
import { EndButtons, StartButtons } from './punch-buttons';
import { QueueCards } from './queue-cards';
import { strings } from './strings';
import { useWork } from './use-work';

export default function TodayScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const asking = useStrings(looseEndStrings);
  const when = useWhen();
  const go = useGo();
  const date = useToday();
  const { company } = useMembership();
  const work = useWork();
  const { query, today, shifts, openShift, doubt, looseEnds, meal, now } = work;
  const isStale = now - (useUpdatedAt(query) ?? now) > DAY;

  // Until it is known whether a shift is open, either button could be the wrong one.
  const startButtons = today && <StartButtons work={work} />;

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
      footer={openShift && !doubt ? <EndButtons mayPause={work.allowsBreaks} /> : startButtons}
    >
      {isStale && <LastUpdated query={query} />}
      {doubt?.kind === 'left_open' && (
        <Notice
          icon={ArrowLeftRight}
          title={asking.whichWay}
          body={asking.doubts.left_open(when(doubt.since))}
        />
      )}
      {looseEnds.map((end) => (
        <LooseEndCard key={floorToMinute(end.startAt)} end={end} />
      ))}
      {today ? (
        <DayInView today={today} shifts={shifts} meal={meal} now={now} />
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
