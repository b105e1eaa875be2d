import type { PayrollEntry } from '@attendance/domain/payroll';
import { groupBy } from '../../../../lib/group-by';
import type { FileNotes } from '../file-notes';

type Quantity = 'minutes' | 'cents';

export function sumOf(entries: PayrollEntry[], quantity: Quantity): number {
  return entries.reduce((sum, entry) => sum + entry[quantity], 0);
}

/** Pay codes that share a code of the company's are added up before their hours are rounded. */
export function sumByOwnCode(
  entries: PayrollEntry[],
  quantity: Quantity,
  notes: FileNotes,
): [code: string | null, sum: number][] {
  const coded = entries.map((entry) => ({ ...entry, own: notes.neededCodeOf(entry.item) }));
  return [...groupBy(coded, ({ own, item }) => own ?? item).values()].map((group) => [
    group[0]?.own ?? null,
    sumOf(group, quantity),
  ]);
}
