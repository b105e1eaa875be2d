import {
  addDays,
  LATEST_DATE,
  rangeOfMonth,
  type Month,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import {
  balanceStartOf,
  includesDate,
  sharedRange,
  wholeMonthsOver,
} from '@attendance/domain/leave';
import type { PayDay } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '#db';
import { groupBy, groupByMember } from '../../../lib/group-by';
import { readLeaveInForce } from '../../scheduling/schedules';
import { briefFiguresOf, type MemberFigures, type TermOverrides } from '../figures';
import type { LeaveAccount } from './accounts';
import type { BalanceFigures, BalanceScope, PersonBalances } from './balance-scope';
import { readMergedFigures } from './read-merged-figures';

/** Fills in each person's `days`. People who need the same months are read together. */
export async function loadBalanceDays(
  db: Queryable,
  company: CompanyRow,
  people: readonly PersonBalances[],
  { types, through, now, supposed }: BalanceScope,
): Promise<void> {
  const today = wallClockOf(company.timeZone).dateAt(now);
  const byId = new Map(people.map((person) => [person.holder.id, person]));
  let from = supposed?.from ?? LATEST_DATE;
  for (const date of new Set(people.flatMap(({ accounts }) => accounts.map(firstUnknownDate))))
    if (date < from) from = date;
  if (from > through) return;
  const leaveOf = groupByMember(
    await readLeaveInForce(db, {
      companyId: company.id,
      memberIds: [...byId.keys()],
      from,
      to: through,
    }),
  );

  const needs = people.flatMap(({ holder, accounts }) => {
    const working = {
      from: `${holder.recordedFrom.slice(0, 7)}-01`,
      to: holder.leftOn && holder.leftOn < today ? holder.leftOn : today,
    };
    const ranges = accounts.flatMap((account) => {
      const leave = leaveOf.get(holder.id)?.filter(({ type }) => type.id === account.typeId) ?? [];
      const unknown = { from: firstUnknownDate(account), to: through };
      const busy = account.accrual.kind === 'yearly' ? leave : [working, ...leave];
      return busy.flatMap((range) => sharedRange(range, unknown) ?? []);
    });
    return wholeMonthsOver(supposed ? [...ranges, supposed] : ranges).map((months) => ({
      memberId: holder.id,
      months,
    }));
  });

  const overrides: TermOverrides = {
    schedules: supposed && ((stored) => stored.withLeaveApproved(supposed.records)),
  };
  const countsWork = types.some(({ accrual }) => accrual.kind !== 'yearly');
  const matters = (day: PayDay): boolean =>
    day.leave !== null ||
    (countsWork && day.workedMinutes + day.dueMinutes > 0) ||
    (supposed !== undefined && includesDate(supposed, day.date));
  const groups = [...groupBy(needs, ({ months }) => `${months.from} ${months.to}`)];
  for (const [, group] of groups.sort(([a], [b]) => (a < b ? -1 : 1))) {
    const range = group[0] && sharedRange(rangeOfMonths(group[0].months), { from, to: through });
    if (!range) continue;
    const memberIds = group.map(({ memberId }) => memberId);
    for await (const figures of briefFiguresOf(db, company, range, { memberIds, overrides })) {
      const person = byId.get(figures.member.id);
      for (const day of figures.days)
        if (person && matters(day))
          person.days.push(
            toBalanceFigures(day, figures, person.holder.recordedFrom, { today, now }),
          );
    }
  }

  for await (const { keptId, figures } of readMergedFigures(
    db,
    company,
    { from, to: through },
    leaveOf,
  )) {
    const person = byId.get(keptId);
    for (const day of figures.days)
      if (person && day.leave)
        addLeave(person.days, toBalanceFigures(day, figures, day.date, { today, now }));
  }
}

/** A date that both of a person's rows had off is one day away. */
function addLeave(days: BalanceFigures[], day: BalanceFigures): void {
  const place = days.findLastIndex(({ date }) => date <= day.date);
  const own = days[place];
  if (own?.date === day.date) own.leave ??= day.leave;
  else days.splice(place + 1, 0, day);
}

const rangeOfMonths = ({ from, to }: { from: Month; to: Month }): DateRange => ({
  from: `${from}-01`,
  to: rangeOfMonth(to).to,
});

function firstUnknownDate(account: LeaveAccount): LocalDate {
  const start = balanceStartOf(account);
  return account.known && account.known.date >= start ? addDays(account.known.date, 1) : start;
}

function toBalanceFigures(
  day: PayDay,
  { hasBlocksInWeekOf }: MemberFigures<unknown>,
  recordedFrom: LocalDate,
  { today, now }: { today: LocalDate; now: Instant },
): BalanceFigures {
  const { date, workedMinutes, dueMinutes, leave, blocks, holiday } = day;
  const hasEnded = date < today && (day.nightEndsAt ?? 0) <= now;
  return {
    date,
    workedMinutes,
    dueMinutes,
    leave,
    blocks,
    holiday,
    // Nobody is absent before they were added.
    isOnTimeAccount:
      (date >= recordedFrom || leave !== null) &&
      day.lines.some(({ item }) => item.kind === 'salary') &&
      hasBlocksInWeekOf(date),
    surplusMinutes: hasEnded ? day.ordinaryMinutes - dueMinutes : null,
  };
}
