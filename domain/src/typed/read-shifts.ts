import { fromMinuteOfDay, MINUTES_PER_DAY, toMinuteOfDay, type LocalTime } from '../calendar';
import { foldText } from './fold-text';
import { readTime } from './read-time';
import type { Reading } from './reading';
import { inTwelveHours, type HourCycle } from './twelve-hours';

interface TypedHours {
  start: LocalTime;
  end: LocalTime;
}

interface TypedTime {
  minute: number;
  /** "5p" names its half of the day, "17" and "05" are on the 24-hour clock, and "5" may be either. */
  kind: 'half' | 'h23' | 'bare';
}

const HALF_A_DAY = MINUTES_PER_DAY / 2;
/** "2-9" is as likely an afternoon as a night. From this hour on, a bare start is the morning's. */
const MORNING_FROM = 6 * 60;
const MAX_LENGTH = 200;

const DAY_OFF = /^(off|day off|x|-|–|0|bos|tatil)$/;
const DASH = /\s*(?:[-–—]|to|until)\s*/;
const TIME = String.raw`\d{1,2}(?:[:.,h]?[0-5]\d)?(?: ?[ap]\.?m?\.?)?`;
const END_AND_START = new RegExp(String.raw`^(${TIME})(?: ?(?:[,;/+&]|and|ve) ?| )(${TIME})$`);

/** A day's hours as they are jotted down: "9-17", "9a-5p", "22-6", "9-12, 1-5" or "off". */
export function readShifts(typed: string): Reading<TypedHours[]> {
  const text = foldText(typed);
  if (DAY_OFF.test(text)) return { value: [] };
  const parts = text.length > MAX_LENGTH ? [] : text.split(DASH);
  const times = parts
    .flatMap((part, index) =>
      index === 0 || index === parts.length - 1 ? part : (END_AND_START.exec(part)?.slice(1) ?? ''),
    )
    .map(typedTime);

  const value: TypedHours[] = [];
  let earlierEnd: number | undefined;
  do {
    const [from, to] = times.splice(0, 2);
    if (!from || !to) return { reason: 'not_hours' };
    const start = startOf(from, to, earlierEnd);
    if (start === undefined) return { reason: 'ambiguous_hours' };
    const isOnFullClock = from.kind === 'h23' && (start >= HALF_A_DAY || to.minute > start);
    earlierEnd = to.kind === 'bare' && !isOnFullClock ? nextAfter(start, to.minute) : to.minute;
    value.push({ start: fromMinuteOfDay(start), end: fromMinuteOfDay(earlierEnd) });
  } while (times.length > 0);
  return { value };
}

function typedTime(text: string): TypedTime | undefined {
  const reading = readTime(text);
  if (!('value' in reading)) return undefined;
  const minute = toMinuteOfDay(reading.value);
  if (/[ap]/.test(text)) return { minute, kind: 'half' };
  return {
    minute,
    kind: text.startsWith('0') || minute < 60 || minute >= 13 * 60 ? 'h23' : 'bare',
  };
}

function startOf(from: TypedTime, to: TypedTime, earlierEnd?: number): number | undefined {
  if (from.kind !== 'bare' || to.kind === 'h23') return from.minute;
  if (to.kind === 'half') return nextAfter(to.minute - HALF_A_DAY - 1, from.minute);
  if (earlierEnd !== undefined) return nextAfter(earlierEnd - 1, from.minute);
  return from.minute >= MORNING_FROM ? from.minute : undefined;
}

/** When a 12-hour clock next shows that time. */
function nextAfter(minute: number, shown: number): number {
  const wait = (shown - minute + 2 * MINUTES_PER_DAY) % HALF_A_DAY || HALF_A_DAY;
  return (minute + wait + MINUTES_PER_DAY) % MINUTES_PER_DAY;
}

/** Short enough for a cell: "06:30–15" or "6:30a–3p". */
export function writeShift({ start, end }: TypedHours, hourCycle: HourCycle): string {
  if (hourCycle === 'h23') return `${start}–${end}`.replace(/:00/g, '');
  const [from, to] = [inTwelveHours(start), inTwelveHours(end)];
  const letterOf = ({ half }: typeof from): string => (half === 'AM' ? 'a' : 'p');
  const isPlain = nextAfter(toMinuteOfDay(start), toMinuteOfDay(end)) === toMinuteOfDay(end);
  const first = from.digits + (isPlain && from.half === to.half ? '' : letterOf(from));
  return `${first}–${to.digits}${letterOf(to)}`.replace(/:00/g, '');
}
