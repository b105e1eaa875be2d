import { DAY, groupBy, latestOn, minuteOf, upTo, weekdayOf } from './clock';

export function layBlocks({ week, policies }, days, clock) {
  const scheduled = new Map(days.map((day) => [day, 0]));
  const blocks = days.flatMap((day) =>
    week[weekdayOf(day)].map(({ start, end, breakStart = start, breakEnd = start }) => {
      const [from, to, restFrom, restTo] = [start, end, breakStart, breakEnd].map(
        (time) => (time < start ? day + 1 : day) * DAY + minuteOf(time),
      );
      const { overnight, deductScheduledBreaks } = latestOn(policies, day);
      const readings = upTo(from, to).filter((at) => at < restFrom || at >= restTo);
      for (const reading of readings) {
        const countsOn = overnight === 'whole' ? day : Math.floor(reading / DAY);
        scheduled.set(countsOn, scheduled.get(countsOn) + 1);
      }
      const rest = deductScheduledBreaks ? upTo(clock.when(restFrom), clock.when(restTo)) : [];
      return { day, start: clock.when(from), end: clock.when(to), rest, readings };
    }),
  );
  return { blocks, scheduled };
}

/** The minutes on the clock, those of them that are paid, and the shifts with their duties. */
export function workedMinutes(month, blocks, clock, lastDay) {
  const shifts = month.shifts
    .filter(({ startAt }) => startAt < (lastDay + 7) * DAY * 60_000)
    .map((shift) => countShift(shift, month, blocks, clock));

  const worked = new Map();
  let busyUntil = -Infinity;
  for (const [index, shift] of shifts.entries()) {
    const before = shifts[index - 1];
    if (!shift.hasBlock && before && shift.in - before.out <= 120)
      shift.duty = Math.max(before.duty, shift.duty - 1);
    shift.first = Math.max(shift.first, busyUntil);
    shift.last = Math.max(shift.last, shift.first);
    for (const minute of upTo(shift.first, shift.last)) {
      worked.set(minute, shift);
      busyUntil = minute + 1;
    }
  }
  for (const [index, shift] of shifts.entries()) {
    const next = Math.min(...shifts.slice(index + 1).map(({ first }) => first));
    if (next - shift.last <= shift.paidBreakMinutes)
      for (const minute of upTo(shift.last, next)) worked.set(minute, shift);
  }
  const onTheClock = new Map(worked);

  for (const { start, end, rest } of blocks.filter((block) => block.rest.length > 0)) {
    const there = upTo(start, end).filter((minute) => worked.has(minute));
    const away = upTo(there[0], there.at(-1)).filter((at) => !worked.has(at) && !rest.includes(at));
    const inBreak = rest.filter((minute) => worked.has(minute));
    for (const minute of inBreak.slice(0, Math.max(0, inBreak.length - away.length)))
      worked.delete(minute);
  }

  const inOrder = [...onTheClock.keys()].sort((a, b) => a - b);
  for (const [day, minutes] of groupBy(inOrder, (minute) => onTheClock.get(minute).duty)) {
    const paid = minutes.filter((minute) => worked.has(minute));
    let breaks = minutes.at(-1) + 1 - minutes[0] - paid.length;
    let done = 0;
    const { minimumBreaks } = latestOn(month.policies, day);
    for (const minute of paid) {
      const isOwed = minimumBreaks.some((it) => done >= it.afterMinutes && breaks < it.minutes);
      if (isOwed && worked.delete(minute)) breaks++;
      else done++;
    }
  }

  const paid = inOrder
    .filter((minute) => worked.has(minute))
    .map((minute) => {
      const { home, jobId } = worked.get(minute);
      return { minute, jobId, day: home ?? Math.floor(clock.read(minute) / DAY) };
    });
  return { onTheClock, paid, shifts };
}

function countShift(shift, { policies, shifts }, blocks, clock) {
  const calendarDay = (minute) => Math.floor(clock.read(minute) / DAY);
  const isWhole = (day) => latestOn(policies, day).overnight === 'whole';
  const [start, end] = [shift.startAt, shift.endAt].map((at) => Math.floor(at / 60_000));
  const policy = latestOn(policies, calendarDay(start));
  const { graceMinutes, roundToMinutes: step, paidBreakMinutes } = policy;
  const meets = (other, edge, minute) =>
    other &&
    (other.jobId ?? null) !== (shift.jobId ?? null) &&
    Math.floor(other[edge] / 60_000) === minute;
  const place = shifts.indexOf(shift);
  const changesJob = {
    start: meets(shifts[place - 1], 'endAt', start),
    end: meets(shifts[place + 1], 'startAt', end),
  };
  const count = (minute, edge) => {
    const distance = (at) => Math.abs(at - minute);
    const [nearest] = blocks.map((block) => block[edge]).sort((a, b) => distance(a) - distance(b));
    if (graceMinutes > 0 && !changesJob[edge] && distance(nearest) <= graceMinutes) return nearest;
    const past = step ? clock.read(minute) % step : 0;
    return past * 2 >= step ? minute - past + step : minute - past;
  };
  const [first, last] = [count(start, 'start'), count(end, 'end')];
  const minutes = upTo(first, Math.max(last, first + 1));

  const [best] = blocks
    .filter((block) => block.start <= minutes.at(-1) && block.end > first)
    .map(({ day, start, end }) => ({
      day,
      shared: minutes.filter((at) => at >= start && at < end),
    }))
    .filter(({ shared }) => shared.length > 0)
    .sort((a, b) => b.shared.length - a.shared.length);
  const startDay = calendarDay(first);
  let home = isWhole(startDay) ? startDay : null;
  if (best && isWhole(Math.min(best.day, startDay))) home = best.day;
  const duty = best?.day ?? startDay;
  const { jobId = null } = shift;
  return {
    in: start,
    out: end,
    first,
    last,
    home,
    duty,
    hasBlock: !!best,
    jobId,
    paidBreakMinutes,
  };
}
