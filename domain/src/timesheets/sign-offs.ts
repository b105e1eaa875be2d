import { daysBetween, MINUTE, type DateRange, type LocalDate } from '../calendar';
import type { PayDay } from '../pay';

/** A supervisor or manager approves hours, and whoever worked them confirms them. */
export type SignOffKind = 'approval' | 'confirmation';

/** A day's hours as someone saw them. It is stored, so `stampOf` must always give the same for them. */
export type DayStamp = [workedMinutes: number, digest: number];

export interface SignOff {
  from: LocalDate;
  /** For each day from that one. Null for a day that it does not cover. */
  stamps: (DayStamp | null)[];
}

/** Weightiest first. A `running` day is not over, and a `blank` one has nothing to sign. */
export const SIGN_OFF_STATES = [
  'changed',
  'waiting',
  'signed',
  'running',
  'locked',
  'blank',
] as const;

export type SignOffState = (typeof SIGN_OFF_STATES)[number];

/**
 * A sign-off holds for as long as the day still gives its stamp. So nothing that can change hours,
 * be it a late punch, leave or a backdated rule, has to know of sign-offs.
 */
export function stampOf(day: PayDay): DayStamp {
  const { workedMinutes, overtimeMinutes, shifts, leave, missedMeal, dueMinutes } = day;
  let digest = mix(mix(SEED, workedMinutes), overtimeMinutes);
  digest = mix(digest, shifts.length > 0 ? (missedMeal?.meal ?? 0) : dueMinutes);
  digest = mixText(mix(digest, leave?.minutes ?? 0), leave?.code);
  for (const { startAt, endAt, jobId } of shifts)
    digest = mixText(mix(mix(digest, startAt / MINUTE), (endAt ?? 0) / MINUTE), jobId);
  return [workedMinutes, digest];
}

/** Differs once any of the days does. */
export function digestOf(stamps: readonly (DayStamp | null)[]): number {
  return stamps.reduce((digest, stamp) => mix(digest, stamp?.[1] ?? 0), SEED);
}

/** For each day of the range, the last of the sign-offs that covers it. */
export function signOffsByDay<Row extends SignOff>(
  oldestFirst: readonly Row[],
  { from, to }: DateRange,
): ({ signOff: Row; stamp: DayStamp } | undefined)[] {
  const days: { signOff: Row; stamp: DayStamp }[] = [];
  for (const signOff of oldestFirst) {
    const last = daysBetween(from, to);
    let index = daysBetween(from, signOff.from);
    for (const stamp of signOff.stamps) {
      if (stamp && index >= 0 && index <= last) days[index] = { signOff, stamp };
      index++;
    }
  }
  return days;
}

/** @param stamp The day's own, once it is over. */
export function signOffStateOf(
  day: PayDay & { locked: boolean },
  stamp: DayStamp | null,
  signed: DayStamp | undefined,
  isMissed: boolean,
): SignOffState {
  if (day.locked) return 'locked';
  if (!stamp) return 'running';
  if (signed && signed[1] !== stamp[1]) return 'changed';
  if (day.shifts.length === 0 && !day.leave?.minutes && !isMissed) return 'blank';
  return signed ? 'signed' : 'waiting';
}

export function needsSigning(state: SignOffState): boolean {
  return state === 'waiting' || state === 'changed';
}

/** That of several days together. */
export function jointStateOf(states: readonly SignOffState[]): SignOffState {
  return SIGN_OFF_STATES.find((state) => states.includes(state)) ?? 'blank';
}

const SEED = 1;

function mix(digest: number, value: number): number {
  const product = Math.imul(digest ^ value, 0x9e3779b1);
  return (product ^ (product >>> 15)) >>> 0;
}

function mixText(digest: number, text: string | null | undefined): number {
  for (let index = 0; text && index < text.length; index++)
    digest = mix(digest, text.charCodeAt(index));
  return digest;
}
