import type { PayDay, PayLine } from '../pay';

export function lacksRate({ cents, unpriced }: PayLine): boolean {
  return cents === null && !unpriced;
}

/** Whether they earn anything that a company which only counts overtime never has: a salary, a job's rate, a premium. */
export function goesBeyondOvertime(days: readonly PayDay<unknown>[]): boolean {
  return days.some(({ lines }) =>
    lines.some(
      ({ item: { kind }, job, unpriced }) =>
        !unpriced && (job !== null || (kind !== 'ordinary' && kind !== 'overtime')),
    ),
  );
}
