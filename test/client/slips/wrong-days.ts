import { datesIn, DAY, HOUR, MINUTE, overlapOf } from '@attendance/domain/calendar';
import { instantOn, MARCH, type WorkingDay } from './plan-month';
import { TOLERANCE, undetectableCauseOf } from './undetectable';

/** A person's days whose paid time is not the true one, each with where that shows. */
export async function wrongDaysOf(person, manager) {
  const { memberId } = person.account;
  const { days } = await manager.call('getTimesheet', { query: { ...MARCH, memberId } });
  const inReview = (await manager.call('getReview')).items
    .filter((item) => item.memberId === memberId)
    .flatMap(({ at, shift, fix }) => [at, shift?.endAt, fix?.shift?.endAt, fix?.endAt])
    .filter(Boolean)
    .map(Date.parse);
  const onToday = await person.device.cardsOnToday();

  async function isCounted({ date }: WorkingDay) {
    const { items } = await manager.call('getAttendance', { query: { from: date, to: date } });
    const row = items.find((each) => each.memberId === memberId);
    return row.lateArrivals + row.earlyLeaves + row.absences > 0;
  }

  const wrong = [];
  for (const date of datesIn(MARCH)) {
    const day = { startAt: instantOn(date, '00:00'), endAt: instantOn(date, '00:00') + DAY };
    const paid = days.find((each) => each.date === date).workedMinutes * MINUTE;
    const error = person.worked.reduce((left, span) => left - overlapOf(span, day), paid);
    if (Math.abs(error) <= TOLERANCE) continue;

    // A night is paid on two days, and what shows about it shows for both.
    const working: WorkingDay[] = person.days.filter((each) => overlapOf(stayOf(each), day) > 0);
    const isThatDay = (at: number) =>
      [day, ...working.map(stayOf)].some(({ startAt, endAt }) => startAt <= at && at <= endAt);
    const shows =
      (inReview.some(isThatDay) && 'in Review') ||
      (onToday.some(isThatDay) && 'on Today') ||
      ((await Promise.all(working.map(isCounted))).includes(true) && 'late, early or absent') ||
      undetectableCauseOf(error, working);
    const clock = (at) => new Date(new Date(at).getTime() + 3 * HOUR).toISOString().slice(8, 16);
    const story = [
      `${person.name} on ${date} is paid ${error / MINUTE} minutes amiss`,
      ...working.flatMap(({ slips, worked, steps }) => [
        `slips: ${slips.join(', ')}`,
        `worked: ${worked.map(({ startAt, endAt }) => `${clock(startAt)} to ${clock(endAt)}`).join(', ')}`,
        `did: ${steps.map(({ at, does }) => `${does} ${clock(at)}`).join(', ')}`,
      ]),
      ...days
        .find((each) => each.date === date)
        .shifts.map(
          ({ startAt, endAt, endMethod, flags }) =>
            `shift: ${clock(startAt)} to ${clock(endAt)} by ${endMethod} ${flags.join()}`,
        ),
    ];
    wrong.push({ shows, story });
  }
  return wrong;
}

const stayOf = ({ worked, leftAt }: WorkingDay) => ({
  startAt: worked[0].startAt,
  endAt: leftAt + 5 * MINUTE,
});
