import { weekdayOf } from '@attendance/domain/calendar';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import type { ReactNode } from 'react';
import { useFormat, useStrings } from '#i18n';
import { LastUpdated, Pending, useQuery, useToday } from '#runtime';
import { EmptyState, ListScreen, Pill, Text } from '#ui';
import { useLeaveWords } from '../leave';
import { DayHours, mondayOf } from '../schedules';
import { strings } from './strings';
import { useHolidayNames } from './use-holiday-names';

export default function MyScheduleScreen(): ReactNode {
  const t = useStrings(strings);
  const format = useFormat();
  const today = useToday();
  const words = useLeaveWords();
  const holidayOn = useHolidayNames();
  const schedule = useQuery('getMySchedule');
  const days = schedule.data?.days ?? [];
  const hasPlans = days.some(({ blocks, leave }) => blocks.length > 0 || leave);

  return (
    <ListScreen
      title={t.mySchedule}
      eyebrow={t.nextTwoWeeks}
      above={<LastUpdated query={schedule} />}
      items={hasPlans ? days : []}
      keyOf={({ date }) => date}
      groupOf={({ date }) => mondayOf(date)}
      renderItem={({ date, blocks, absence, leave, changed }) => {
        const about = leave && words.onDay(leave);
        const weekday = date === today ? t.today : format.weekday(weekdayOf(date), 'short');
        const notes = [holidayOn(date), changed && !absence && t.changed, !absence && about].filter(
          Boolean,
        );
        return (
          <DayHours
            name={`${weekday}, ${format.dayOfMonth(date)}`}
            blocks={blocks}
            instead={absence && <Pill tone="attention" label={about ?? t.kinds[absence]} />}
          >
            {notes.length > 0 && (
              <Text variant="caption" color="attention">
                {notes.join(' · ')}
              </Text>
            )}
          </DayHours>
        );
      }}
      empty={
        schedule.data ? (
          <EmptyState icon={CalendarDays} title={t.noHoursTitle} body={t.noHoursBody} />
        ) : (
          <Pending query={schedule} />
        )
      }
    />
  );
}
