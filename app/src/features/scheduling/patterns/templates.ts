import { throughHolidays, type Cycle } from '@attendance/domain/schedules';

const on = (days: number, start: string, end: string): Cycle =>
  Array.from({ length: days }, () => [{ start, end }]);
const off = (days: number): Cycle => Array.from({ length: days }, () => []);
const weekdays = (start: string, end: string): Cycle => [...on(5, start, end), ...off(2)];

export const TEMPLATES = [
  {
    key: 'threeCrews',
    days: [
      ...weekdays('06:00', '14:00'),
      ...weekdays('14:00', '22:00'),
      ...weekdays('22:00', '06:00'),
    ],
  },
  { key: 'fourOnFourOff', days: throughHolidays([...on(4, '07:00', '19:00'), ...off(4)], true) },
  { key: 'partTime', days: weekdays('09:00', '13:00') },
] as const;
