import type { ImportedRow, StaffColumn, StaffDetail, WAGE_DETAILS } from '@attendance/contract';
import { toAmount } from '@attendance/domain/money';
import { saysNothing, textOf, type SheetRow } from '../sheets/sheet';
import type { Header } from './find-header';
import { isForAMonth, payUnitOf, unitsIn, type UnitClues } from './pay-units';
import type { Reason } from './problems';

export type ListedWage = Pick<ImportedRow, (typeof WAGE_DETAILS)[number]>;

/** A row's wage, once its amounts are held against what the row says that they are for. */
export function readWage(
  listed: ListedWage,
  cells: SheetRow['cells'],
  header: Header,
): ListedWage | { detail: StaffDetail; reason: Reason } {
  const { monthlyHours } = listed;
  // A list with both columns often has 0 in the one that does not apply.
  const monthlySalary = Number(listed.monthlySalary) === 0 ? null : listed.monthlySalary;
  const hourlyRate = monthlySalary && Number(listed.hourlyRate) === 0 ? null : listed.hourlyRate;
  if (hourlyRate && monthlySalary) return { detail: 'monthlySalary', reason: 'rate_or_salary' };

  const clues = cluesIn(cells, header);
  if (!hourlyRate) {
    const isOtherwise = clues.stated
      .flatMap(unitsIn)
      .some((unit) => unit !== 'month' && unit !== 'salary');
    return monthlySalary && isOtherwise
      ? { detail: 'monthlySalary', reason: 'salary_not_monthly' }
      : { hourlyRate, monthlySalary, monthlyHours };
  }
  if (isForAMonth(clues))
    return { hourlyRate: null, monthlySalary: toAmount(hourlyRate), monthlyHours };
  const unit = payUnitOf(clues);
  if (unit === 'hour') return { hourlyRate, monthlySalary, monthlyHours };
  return {
    detail: 'hourlyRate',
    reason: unit === 'unknown' ? 'pay_unit_unknown' : 'rate_not_hourly',
  };
}

function cluesIn(cells: SheetRow['cells'], { columns, titles }: Header): UnitClues {
  const textsIn = (wanted: StaffColumn): string[] =>
    columns
      .flatMap((column, index) => (column === wanted ? textOf(cells[index]) : []))
      .filter((text) => !saysNothing(text));
  return {
    titled: unitsIn(titles[columns.indexOf('hourlyRate')] ?? ''),
    stated: textsIn('payUnit'),
    hinted: textsIn('payFrequency'),
  };
}
