/** `HH:mm` on a 24-hour clock. */
export type LocalTime = string;

export function toMinuteOfDay(time: LocalTime): number {
  return twoDigitsAt(time, 0) * 60 + twoDigitsAt(time, 3);
}

const ZERO = '0'.charCodeAt(0);

/** A report reads a million times, and slicing each takes ten times as long. */
function twoDigitsAt(text: string, at: number): number {
  return (text.charCodeAt(at) - ZERO) * 10 + text.charCodeAt(at + 1) - ZERO;
}

export function fromMinuteOfDay(minute: number): LocalTime {
  return `${twoDigitsOf(Math.floor(minute / 60) % 24)}:${twoDigitsOf(minute % 60)}`;
}

const twoDigitsOf = (part: number): string => (part < 10 ? `0${part}` : String(part));
