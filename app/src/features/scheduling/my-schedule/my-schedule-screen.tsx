import { MY_SCHEDULE_DAYS } from '@attendance/contract';
import { addDays, daysBetween } from '@attendance/domain/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import CalendarOff from 'lucide-react-native/icons/calendar-off';
import CalendarPlus from 'lucide-react-native/icons/calendar-plus';
import { useState, type ReactNode } from 'react';
import { useStrings } from '#i18n';
import { LastUpdated, Pending, useGo, useQuery } from '#runtime';
import { Button, EmptyState, Heading, IconButton, ListCard, Screen } from '#ui';
import { CoverRequestRow } from '../swaps';
import { Fortnight, LaterFortnight } from './fortnight';
import { OfferedShifts } from './offered-shifts';
import { strings } from './strings';

/** A single day that was changed far ahead should not fetch every week up to it. */
const MOST_SHOWN_UNASKED = 3;

export default function MyScheduleScreen(): ReactNode {
  const t = useStrings(strings);
  const go = useGo();
  const schedule = useQuery('getMySchedule');
  const requests = useQuery('listOwnRequests', { query: {} }).data?.items ?? [];
  const waiting = requests.flatMap(({ subject, request }) =>
    subject === 'cover' && request.status === 'open' ? request : [],
  );
  const [asked, setAsked] = useState(0);

  const { days = [], lastPlanned } = schedule.data ?? {};
  const first = days[0]?.date;
  const planned = first && lastPlanned ? daysBetween(first, lastPlanned) / MY_SCHEDULE_DAYS : 0;
  const later = Math.max(asked, Math.min(Math.floor(planned), MOST_SHOWN_UNASKED));
  const hasPlans = later > 0 || days.some(({ blocks, leave }) => blocks.length > 0 || leave);

  return (
    <Screen
      title={t.mySchedule}
      actions={
        <IconButton
          label={t.calendar}
          icon={CalendarPlus}
          color="primary"
          onPress={() => go.to('CalendarAddress')}
        />
      }
      footer={
        <Button
          label={t.unavailable}
          icon={CalendarOff}
          look="soft"
          compact
          onPress={() => go.to('Unavailability')}
        />
      }
    >
      <LastUpdated query={schedule} />
      {waiting.length > 0 && (
        <>
          <Heading>{t.waiting}</Heading>
          <ListCard>
            {waiting.map((request) => (
              <CoverRequestRow key={request.id} request={request} />
            ))}
          </ListCard>
        </>
      )}
      <OfferedShifts />
      {!first && <Pending query={schedule} />}
      {first && !hasPlans && (
        <EmptyState icon={CalendarDays} title={t.noHoursTitle} body={t.noHoursBody} />
      )}
      {hasPlans && <Heading>{t.yourDays}</Heading>}
      {hasPlans && <Fortnight days={days} />}
      {first &&
        Array.from({ length: later }, (_, index) => (
          <LaterFortnight key={index} from={addDays(first, (index + 1) * MY_SCHEDULE_DAYS)} />
        ))}
      {first && (
        <Button label={t.laterWeeks} look="plain" compact onPress={() => setAsked(later + 1)} />
      )}
    </Screen>
  );
}
