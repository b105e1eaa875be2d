import {
  addDays,
  DAY,
  floorToMinute,
  type Instant,
  type LocalDate,
  type LocalTime,
  type WallClock,
} from '../calendar';
import { MAX_OPEN_SHIFT } from '../shifts';
import { EARLIEST_ARRIVAL, type RecordedShift } from './fix';

export type ShiftTimes = Pick<RecordedShift, 'startAt' | 'endAt'>;

/** What a time on the company's clock may mean. */
export interface Placing {
  /** None in a skipped hour, and two in a repeated one. */
  candidates: Instant[];
  /** Undefined until one of them is known to be meant. */
  instant: Instant | undefined;
}

interface Typed {
  /** The day on which the shift starts. */
  date: LocalDate;
  time: LocalTime;
  /** The candidate that was chosen, if there was a choice. */
  picked: Instant | null;
}

/** The date that someone means when they retype only a start: 00:30 in a night is after its midnight. */
export function dateOfStart(wallClock: WallClock, time: LocalTime, stored: ShiftTimes): LocalDate {
  const date = wallClock.dateAt(stored.startAt);
  const endAt = stored.endAt ?? stored.startAt + MAX_OPEN_SHIFT;
  const isInShift = (neighbour: LocalDate): boolean => {
    const at = wallClock.instantOf(neighbour, time);
    return (
      at >= stored.startAt - EARLIEST_ARRIVAL && at < Math.min(endAt, stored.startAt + DAY / 2)
    );
  };
  return [addDays(date, -1), addDays(date, 1)].find(isInShift) ?? date;
}

/** Today's date under last year's number is caught too. A time near one on record is no slip. */
export function isMistypedYear(at: Instant, now: Instant, onRecord?: Instant): boolean {
  return now - at >= 364 * DAY && Math.abs(at - (onRecord ?? now)) > 31 * DAY;
}

export function placeStart(wallClock: WallClock, typed: Typed, stored?: ShiftTimes): Placing {
  return choose(wallClock.instantsOf(typed.date, typed.time), typed.picked, stored?.startAt);
}

/** The next time after the start that the clock shows this, unless the end was left untouched. */
export function placeEnd(
  wallClock: WallClock,
  { date, time, picked }: Typed,
  startAt: Instant,
  stored?: ShiftTimes,
): Placing {
  const storedEnd = stored?.endAt;
  if (
    storedEnd &&
    wallClock.timeAt(storedEnd) === time &&
    wallClock.dateAt(stored.startAt) === date &&
    (storedEnd - startAt < DAY || storedEnd - stored.startAt >= DAY)
  )
    return choose(wallClock.instantsOf(wallClock.dateAt(storedEnd), time), picked, storedEnd);

  const sameDay = wallClock.instantsOf(date, time).filter((instant) => instant > startAt);
  const endsSameDay = sameDay.length > 0 || time > wallClock.timeAt(startAt);
  const candidates = endsSameDay ? sameDay : wallClock.instantsOf(addDays(date, 1), time);
  return choose(candidates, picked, storedEnd);
}

/** The stored time stands in for its own minute, so that it keeps its seconds. */
function choose(minutes: Instant[], picked: Instant | null, stored?: Instant | null): Placing {
  const candidates = minutes.map((minute) =>
    stored && floorToMinute(stored) === minute ? stored : minute,
  );
  const among = (instant?: Instant | null): Instant | undefined =>
    candidates.find((candidate) => candidate === instant);
  return {
    candidates,
    instant: candidates.length === 1 ? candidates[0] : (among(picked) ?? among(stored)),
  };
}
