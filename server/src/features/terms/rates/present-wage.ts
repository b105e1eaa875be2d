import { toAmount, toRate } from '@attendance/domain/money';
import type { WholeRate } from '@attendance/domain/pay';
import Big from 'big.js';

/** With every field, and each decimal written the one way, whether it was typed or stored. */
export function presentWage(wage: Partial<WholeRate>): WholeRate {
  const { hourlyRate, monthlySalary, monthlyHours, exempt = false } = wage;
  return {
    hourlyRate: hourlyRate ? toRate(hourlyRate) : null,
    monthlySalary: monthlySalary ? toAmount(monthlySalary) : null,
    monthlyHours: monthlyHours ? new Big(monthlyHours).toFixed() : null,
    exempt,
  };
}
