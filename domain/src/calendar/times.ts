/** `HH:mm` on a 24-hour clock. */
export type LocalTime = string;

export function toMinuteOfDay(time: LocalTime): number {
  return Number(time.slice(0, 2)) * 60 + Number(time.slice(3, 5));
}

export function fromMinuteOfDay(minute: number): LocalTime {
  return [Math.floor(minute / 60) % 24, minute % 60]
    .map((part) => String(part).padStart(2, '0'))
    .join(':');
}
