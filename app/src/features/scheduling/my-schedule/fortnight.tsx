import type { OwnDay } from '@attendance/contract';
import type { LocalDate } from '@attendance/domain/calendar';
import type { ReactNode } from 'react';
import { Pending, useQuery } from '#runtime';
import { ListCard } from '#ui';
import { mondayOf } from '../schedules';
import { OwnDayRow } from './own-day-row';

/** A card for each week, or part of one. */
export function Fortnight({ days }: { days: readonly OwnDay[] }): ReactNode {
  return [...new Set(days.map(({ date }) => mondayOf(date)))].map((monday) => (
    <ListCard key={monday}>
      {days
        .filter(({ date }) => mondayOf(date) === monday)
        .map((day) => (
          <OwnDayRow key={day.date} day={day} />
        ))}
    </ListCard>
  ));
}

export function LaterFortnight({ from }: { from: LocalDate }): ReactNode {
  const schedule = useQuery('getMySchedule', { query: { from } });
  return schedule.data ? <Fortnight days={schedule.data.days} /> : <Pending query={schedule} />;
}
