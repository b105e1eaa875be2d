import { HOUR, MINUTE } from '../calendar';

export const START_METHODS = ['qr', 'location', 'kiosk', 'manager', 'job_switch'] as const;
export const END_METHODS = [
  'qr',
  'auto_exit',
  'break',
  'kiosk',
  'manager',
  'timeout',
  'next_start',
  'job_switch',
] as const;

/** Stored as bits in this order, so a new flag goes last. */
export const SHIFT_FLAGS = [
  'sent_late',
  'timed_out',
  'ended_outside',
  'mock_location',
  'exit_unconfirmed',
  'break_unconfirmed',
  'offline_code',
  'overlong',
  'end_unconfirmed',
  'end_forgotten',
  'not_employed',
] as const;

export type StartMethod = (typeof START_METHODS)[number];
export type EndMethod = (typeof END_METHODS)[number];
export type ShiftFlag = (typeof SHIFT_FLAGS)[number];

export const DOUBTS_ABOUT_THE_END: readonly ShiftFlag[] = [
  'timed_out',
  'ended_outside',
  'exit_unconfirmed',
  'break_unconfirmed',
  'overlong',
  'end_unconfirmed',
  'end_forgotten',
];

/** A shift still open after this long is closed at this length. */
export const MAX_OPEN_SHIFT = 16 * HOUR;
/** A punch that waited longer than this is refused. */
export const MAX_PUNCH_AGE = 12 * HOUR;
/** A punch that waited longer than this flags its shift. */
export const LATE_PUNCH_AGE = 2 * MINUTE;
/** No correction makes a shift longer. Queries for a period rely on it to bound their search. */
export const MAX_SHIFT_LENGTH = 72 * HOUR;

/** The server closed it, so its end is a guess. */
export function wasNeverEnded({ endMethod }: { endMethod: EndMethod | null }): boolean {
  return endMethod === 'timeout' || endMethod === 'next_start';
}

/** Its end is more likely wrong than right, even where nothing suggests a better one. */
export function hasUnlikelyEnd({ flags }: { flags: readonly ShiftFlag[] }): boolean {
  return flags.some(
    (flag) => flag === 'timed_out' || flag === 'end_forgotten' || flag === 'overlong',
  );
}
