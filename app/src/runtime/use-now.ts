import { floorToMinute, SECOND, type Instant, type LocalDate } from '@attendance/domain/calendar';
import { useSyncExternalStore } from 'react';
import { useFormat } from '../i18n';
import { useClient } from './app-context';

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, SECOND);
  return () => clearInterval(timer);
}

/** The start of the server's current minute. The component is drawn again as it turns. */
export function useMinute(): Instant {
  const { now } = useClient();
  return useSyncExternalStore(everySecond, () => floorToMinute(now()));
}

/** The date on the company's wall. */
export function useToday(): LocalDate {
  const { now } = useClient();
  const { wallClock } = useFormat();
  return useSyncExternalStore(everySecond, () => wallClock.dateAt(now()));
}

/** "09:00" for a time today, and "17 Mar, 09:00" for any other. */
export function useWhen(): (instant: Instant) => string {
  const format = useFormat();
  const today = useToday();
  return (instant) =>
    format.wallClock.dateAt(instant) === today ? format.time(instant) : format.dateTime(instant);
}
