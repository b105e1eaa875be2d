import { floorToMinute, MINUTE, type Instant } from '@attendance/domain/calendar';
import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import type { DisplayRow } from '#db';

type Contact = Pick<DisplayRow, 'inContactUntil' | 'outages'>;

/**
 * Contact is a reply that the display says it received. A request alone would not do: with its
 * reply lost, the display shows a reserve code, and honest scans of that must count.
 *
 * A reply holds the next minute's code too, and only that minute does it cover from end to end.
 */
export function contactAfter(before: Contact, receivedReplyOf: Instant): Contact {
  const covered = floorToMinute(receivedReplyOf) + MINUTE;
  const gap = { from: before.inContactUntil, until: covered };
  const oldestInUse = receivedReplyOf - MAX_PUNCH_AGE - MINUTE;
  return {
    inContactUntil: Math.max(before.inContactUntil, covered + MINUTE),
    outages: [...before.outages, gap].filter(
      ({ from, until }) => until > Math.max(from, oldestInUse),
    ),
  };
}

export function wasOutOfContact({ inContactUntil, outages }: Contact, instant: Instant): boolean {
  return (
    instant >= inContactUntil ||
    outages.some(({ from, until }) => from <= instant && instant < until)
  );
}
