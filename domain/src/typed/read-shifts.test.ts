import { expect, it } from 'vitest';
import { fromMinuteOfDay } from '../calendar';
import { readShifts, writeShift } from './read-shifts';
import { HOUR_CYCLES } from './twelve-hours';

function read(typed: string) {
  const reading = readShifts(typed);
  return 'value' in reading
    ? reading.value.map(({ start, end }) => `${start}-${end}`).join(' ')
    : reading.reason;
}

it.each([
  ['09:00-17:00', ['9-17', '9a-5p', '9-5', '9-5p', '9a-5', ' 9 AM to 5 PM', '0900–1700', '09-5']],
  ['09:30-17:00', ['9.30-17', '9,30-17', '930-5', '9h30 - 17']],
  ['22:00-06:00', ['22-6', '10p-6a', '10-6a', '10p-6', '22:00—06:00']],
  ['18:00-08:00', ['18-8', '6p-8a']],
  ['14:00-21:00', ['2-9p', '2p-9', '14-21']],
  ['12:00-20:00', ['12-8', '12-8p']],
  ['07:00-19:00', ['7-7', '7-7p']],
  ['16:00-00:00', ['16-24', '16-0', '4p-12', '4-12a']],
  ['02:00-09:00', ['02-9', '2a-9', '2-9a']],
  ['09:00-12:00 13:00-17:00', ['9-12,13-17', '9-12, 1-5', '9-12 13-17', '9a-12p and 1p-5p']],
  ['09:00-12:30 17:00-21:00', ['9-12,30 / 17-21', '9-12:30+5-9']],
  ['', ['off', 'OFF', 'x', '-', 'Boş']],
  ['ambiguous_hours', ['2-9', '5-1']],
  ['not_hours', ['', '9', '9-', '9-25', '9-12-17', '9-17 maybe', '9-12, 13', '9-17 '.repeat(99)]],
])('reads "%s"', (hours, typings) => {
  expect(typings.map(read)).toEqual(typings.map(() => hours));
});

it('reads back what it writes, for any shift of up to 20 hours', () => {
  const times = Array.from({ length: 48 }, (_, index) => fromMinuteOfDay(30 * index));
  const misread = times.flatMap((start, index) =>
    [...times, ...times]
      .slice(index + 1, index + 41)
      .flatMap((end) =>
        HOUR_CYCLES.map((hourCycle) => writeShift({ start, end }, hourCycle)).filter(
          (written) => read(written) !== `${start}-${end}`,
        ),
      ),
  );
  expect(misread).toEqual([]);
});
