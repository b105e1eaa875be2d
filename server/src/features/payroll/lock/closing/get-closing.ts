import { MAX_NAMED_AT_CLOSING, rangeOf, type Closing } from '@attendance/contract';
import { stepPeriod } from '@attendance/domain/calendar';
import type { Amount } from '@attendance/domain/money';
import { Tally, type LineSum } from '@attendance/domain/pay';
import {
  compareLines,
  sizeOfMove,
  sumLines,
  unpaidExtraMinutes,
} from '@attendance/domain/timesheets';
import { readCompany } from '#db';
import type { UseCase } from '../../../../feature';
import { briefFiguresOf } from '../../figures';
import { findOwnChanges, findStaffChanges, findWageChanges } from './find-changes';
import { presentChange } from './present-change';

const MOVERS = 5;

interface Pay {
  gross: Amount | null;
  lines: LineSum[];
}

const NO_PAY: Pay = { gross: '0.00', lines: [] };

export const getClosing: UseCase<'getClosing'> = async ({ db }, { caller, query }) => {
  const company = await readCompany(db, caller.companyId);
  const range = rangeOf(query);
  const periods = { before: stepPeriod(company.payCycles ?? [], range, -1), after: range };
  const tallies = { before: new Tally(), after: new Tally() };
  const people = new Map<string, { employee: string; before?: Pay; after?: Pay }>();
  const unpaidExtra: { memberId: string; minutes: number }[] = [];

  for (const side of ['before', 'after'] as const) {
    for await (const { member, totals, days } of briefFiguresOf(db, company, periods[side])) {
      const { id: memberId, displayName: employee } = member;
      tallies[side].add(totals);
      const pay = { gross: totals.gross, lines: sumLines(days) };
      people.set(memberId, { ...people.get(memberId), employee, [side]: pay });
      const minutes = side === 'after' ? unpaidExtraMinutes(days) : 0;
      if (minutes > 0) unpaidExtra.push({ memberId, minutes });
    }
  }

  const hasPrevious = [...people.values()].some(({ before }) => before?.lines.length);
  const movers: Closing['movers'] = [...(hasPrevious ? people : [])]
    .map(([memberId, { employee, before = NO_PAY, after = NO_PAY }]) => {
      return { memberId, employee, before, after, size: sizeOfMove(before.gross, after.gross) };
    })
    .filter(({ size }) => size > 0)
    .sort((a, b) => b.size - a.size)
    .slice(0, MOVERS)
    .map(({ before, after, ...person }) => ({
      ...person,
      before: before.gross,
      after: after.gross,
      lines: compareLines(before.lines, after.lines).map(presentChange),
    }));

  /** Of those who have a row in either period. */
  function firstFew<Item extends { memberId: string }>(
    found: Item[],
  ): { count: number; items: (Item & { employee: string })[] } {
    const items = found.flatMap((item) => {
      const person = people.get(item.memberId);
      return person ? [{ ...item, employee: person.employee }] : [];
    });
    return { count: items.length, items: items.slice(0, MAX_NAMED_AT_CLOSING) };
  }

  const isNew = (memberId: string): boolean => hasPrevious && !people.get(memberId)?.before;
  const { joiners, leavers } = await findStaffChanges(db, company, range, isNew);
  return {
    gross: tallies.after.totals().gross,
    previous: hasPrevious ? { ...periods.before, gross: tallies.before.totals().gross } : null,
    movers,
    joiners: firstFew(joiners),
    leavers: firstFew(leavers),
    wageChanges: firstFew(await findWageChanges(db, company.id, range, [...people.keys()])),
    unpaidExtra: firstFew(unpaidExtra.sort((a, b) => b.minutes - a.minutes)),
    ownChanges: firstFew(await findOwnChanges(db, company, range)),
  };
};
