// Times here are epoch minutes, and a reading is what a clock shows, counted the same way.

export const DAY = 1440;
export const dateOf = (day) => new Date(day * DAY * 60_000).toISOString().slice(0, 10);
export const dayOf = (date) => Date.parse(date) / 60_000 / DAY;
export const weekdayOf = (day) => (day + 4) % 7;
export const minuteOf = (time) => time.slice(0, 2) * 60 + Number(time.slice(3));
export const upTo = (from, to) =>
  Array.from({ length: Math.max(0, to - from) }, (_, index) => from + index);
export const latestOn = (rows, day) =>
  rows.filter(({ from }) => dayOf(from) <= day).sort((a, b) => dayOf(b.from) - dayOf(a.from))[0];
export const sum = (items, valueOf) => items.reduce((total, item) => total + valueOf(item), 0);

const clocks = new Map();

export function clockOf(timeZone, firstDay) {
  const key = `${timeZone} ${firstDay}`;
  if (clocks.has(key)) return clocks.get(key);
  const format = new Intl.DateTimeFormat('sv', {
    timeZone,
    dateStyle: 'short',
    timeStyle: 'short',
  });
  const readings = new Map();
  const firstShowing = new Map();
  let reading;
  let highest;
  for (const minute of upTo(firstDay * DAY, (firstDay + 80) * DAY)) {
    if (minute % 15 > 0) reading++;
    else reading = Date.parse(`${format.format(minute * 60_000).replace(' ', 'T')}Z`) / 60_000;
    readings.set(minute, reading);
    for (highest ??= reading - 1; highest < reading;) firstShowing.set(++highest, minute);
  }
  clocks.set(key, { read: (minute) => readings.get(minute), when: (at) => firstShowing.get(at) });
  return clocks.get(key);
}

export function groupBy(items, keyOf) {
  const groups = new Map(items.map((item) => [keyOf(item), []]));
  for (const item of items) groups.get(keyOf(item)).push(item);
  return groups;
}
