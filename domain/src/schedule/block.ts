import type { LocalDate, LocalTime } from '../calendar';

/** Scheduled work on one date. An end before the start falls on the next day. */
export interface Block {
  start: LocalTime;
  end: LocalTime;
  breakStart?: LocalTime;
  breakEnd?: LocalTime;
}

/**
 * One person's blocks on a date, earliest first. People on the same schedule get the very same
 * array, so that work done for it can be shared among them.
 */
export type BlocksOn = (date: LocalDate) => readonly Block[];
