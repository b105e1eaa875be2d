import { addDays, THE_START } from '@attendance/domain/calendar';
import type { Block, Cycle } from '@attendance/domain/schedules';
import { writeTime } from '@attendance/domain/typed';
import { kindOfField, type FieldKind } from '../../../identity/writes';
import type { Wording } from './wording';

const A_SUNDAY = '2023-01-01';
const NEED_NO_LABEL = ['name', 'kind', 'onPayroll'];
const MONDAY_FIRST = [1, 2, 3, 4, 5, 6, 0];

const asItIs = (value: string | number): string => String(value);
const asAWord = (word: string, { strings }: Wording): string => strings.words[word] ?? word;

const WRITERS = {
  text: asItIs,
  personal: asItIs,
  // One with no stored name is built in, as the standard types of leave are.
  reference: asAWord,
  withheld: (isGiven: boolean, { strings }): string => strings.values[isGiven ? 'given' : 'none'],
  flag: (isOn: boolean, { strings }): string => strings.values[isOn ? 'yes' : 'no'],
  word: asAWord,
  number: (value: string, { number }): string => number.format(Number(value)),
  money: (amount: string, { money }): string => money.format(Number(amount)),
  minutes: (minutes: number, { strings }): string =>
    strings.duration(Math.floor(minutes / 60), minutes % 60),
  date: (date: string, { strings, day }): string =>
    date === THE_START ? strings.values.theStart : day.format(new Date(date)),
  time: (time: string, { hourCycle }): string => writeTime(time, hourCycle),
  instant: (at: number, { wallClock, day, hourCycle }): string =>
    `${day.format(new Date(wallClock.dateAt(at)))} ${writeTime(wallClock.timeAt(at), hourCycle)}`,
  weekday: (days: number | number[], wording): string =>
    [days]
      .flat()
      .map((day) => weekdayName(day, wording))
      .join(' '),
  blocks: wordBlocks,
  week: (week: Cycle, wording): string =>
    wordDays(
      MONDAY_FIRST.map((day) => [weekdayName(day, wording), wordBlocks(week[day] ?? [], wording)]),
    ),
  cycle: (cycle: Cycle, wording): string =>
    wordDays(
      cycle.map((blocks, day) => [
        wording.strings.dayOfCycle(day + 1),
        wordBlocks(blocks, wording),
      ]),
    ),
  list: (items: object | object[], wording): string =>
    [items]
      .flat()
      .map((item) => wordItem(item, wording))
      .join('; ') || wording.strings.values.none,
} satisfies Record<FieldKind, (value: never, wording: Wording) => string>;

export function wordValue(field: string, value: unknown, wording: Wording): string {
  const isEmpty = value === null || value === undefined || (Array.isArray(value) && !value.length);
  // Everyone is on the payroll until a change says otherwise.
  if (field === 'payrollChanges' && isEmpty) return wording.strings.values.yes;
  if (value === null || value === undefined) return wording.strings.values.none;
  const kind = kindOfField(field);
  // An entry is never rewritten, so a field that has since gone or changed shape must not close the log.
  try {
    return kind ? WRITERS[kind](value as never, wording) : JSON.stringify(value);
  } catch {
    return JSON.stringify(value);
  }
}

export function labelOf(field: string, { strings }: Wording): string {
  return (strings.fields as Record<string, string>)[field] ?? field;
}

function weekdayName(day: number, { weekday }: Wording): string {
  return weekday.format(new Date(addDays(A_SUNDAY, day)));
}

function wordBlocks(blocks: Block[], { strings, hourCycle }: Wording): string {
  const span = (...times: string[]): string =>
    times.map((time) => writeTime(time, hourCycle)).join('–');
  const spans = blocks.flatMap(({ start, end, breakStart, breakEnd }) =>
    breakStart && breakEnd ? [span(start, breakStart), span(breakEnd, end)] : span(start, end),
  );
  return spans.join(' + ') || strings.values.dayOff;
}

/** Days in a row that have the same hours are told once. */
function wordDays(days: [name: string, hours: string][]): string {
  const runs: { names: string[]; hours: string }[] = [];
  for (const [name, hours] of days) {
    const run = runs.at(-1);
    if (run?.hours === hours) run.names[1] = name;
    else runs.push({ names: [name], hours });
  }
  return runs.map(({ names, hours }) => `${names.join('–')} ${hours}`).join(', ');
}

function wordItem(item: object, wording: Wording): string {
  const parts = Object.entries(item).map(([field, value]) => {
    const words = wordValue(field, value, wording);
    if (NEED_NO_LABEL.includes(field)) return words;
    return `${labelOf(field, wording).toLocaleLowerCase(wording.strings.locale)} ${words}`;
  });
  return parts.join(', ');
}
