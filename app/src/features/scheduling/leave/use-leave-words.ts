import type { LeaveCount, RotaDay, SomePeople } from '@attendance/contract';
import { weekdayOf, type DateRange, type LocalDate } from '@attendance/domain/calendar';
import { useFormat, useStrings } from '#i18n';
import { useToday } from '#runtime';
import { useLeaveTypes, useQuantity } from '../../terms/leave-types';
import { strings } from './strings';

const MOST_WEEKDAYS_NAMED = 2;

interface LeaveWords {
  /** "Fri 20 Mar – Mon 23 Mar · 4 h a day" */
  days(leave: DateRange & { minutes?: number | null }): string;
  /** "8 days: the Sunday and the holiday are free" */
  count(count: LeaveCount): string;
  /** "6 days will be left" */
  left(balance: NonNullable<LeaveCount['balance']>): string;
  overdraws(balance: NonNullable<LeaveCount['balance']>): string;
  /** "Ayşe, Can and 3 more" */
  people(people: SomePeople): string;
  /** A day's leave in a few words: its type, and whether it is only part of the day or only asked for. */
  onDay(leave: NonNullable<RotaDay['leave']>): string;
}

export function useLeaveWords(): LeaveWords {
  const t = useStrings(strings);
  const format = useFormat();
  const quantity = useQuantity();
  const thisYear = useToday().slice(0, 4);
  const { nameOf } = useLeaveTypes();

  const spell = (date: LocalDate): string =>
    `${format.weekday(weekdayOf(date), 'short')} ${date.startsWith(thisYear) ? format.dayOfMonth(date) : format.date(date)}`;

  function nameFree(free: LeaveCount['dates']): string {
    const weekdays = free.flatMap(({ date, isHoliday }) => (isHoliday ? [] : weekdayOf(date)));
    const distinct = [...new Set(weekdays)];
    const parts =
      distinct.length > MOST_WEEKDAYS_NAMED
        ? [t.daysOff(weekdays.length)]
        : distinct.map((weekday) =>
            t.weekdays(
              format.weekday(weekday, 'long'),
              weekdays.filter((other) => other === weekday).length,
            ),
          );
    if (free.length > weekdays.length) parts.push(t.holidays(free.length - weekdays.length));
    const last = parts.pop() ?? '';
    return parts.length > 0 ? `${parts.join(', ')} ${t.and} ${last}` : last;
  }

  return {
    days({ from, to, minutes }) {
      const dates = from === to ? spell(from) : `${spell(from)} – ${spell(to)}`;
      if (!minutes) return dates;
      return `${dates} · ${from === to ? format.duration(minutes) : t.aDay(format.duration(minutes))}`;
    },
    count({ days, minutes, dates, balance }) {
      if (days + minutes === 0) return t.countsNothing;
      const amount =
        days === 0 || balance?.unit === 'minutes'
          ? quantity(minutes, 'minutes')
          : quantity(days, 'days');
      const free = dates.filter((date) => date.days + date.minutes === 0);
      return free.length > 0 ? t.withFree(amount, nameFree(free), free.length === 1) : amount;
    },
    left: ({ after, left, unit }) => (left < after ? t.leftLater : t.left)(quantity(left, unit)),
    overdraws: ({ excess, unit }) => t.overdraws(quantity(excess, unit)),
    people({ count, names }) {
      const named = names.map(format.person).join(', ');
      return count > names.length ? `${named} ${t.andMore(count - names.length)}` : named;
    },
    onDay({ typeId, minutes, isApproved }) {
      const what = minutes ? `${nameOf(typeId)} ${format.duration(minutes)}` : nameOf(typeId);
      return isApproved ? what : t.asked(what);
    },
  };
}
