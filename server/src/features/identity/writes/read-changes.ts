import type { AuditSubject } from '@attendance/contract';
import type { RecordedChange } from '../../../feature';
import { paced } from '../../../pacing/paced';
import { compareRows, keyOfRow, type AuditedRow, type RowKey } from './compare-rows';

export interface Comparison {
  key: RowKey;
  before: readonly AuditedRow[];
  /** A function is called once the transaction's work is done. */
  after: readonly AuditedRow[] | (() => Promise<AuditedRow[]>);
}

/** What has become of the rows that a transaction recorded or watched. */
export async function readChanges(
  comparisons: [AuditSubject, Comparison][],
): Promise<RecordedChange[]> {
  const changes: RecordedChange[] = [];
  const watched = new Set<string>();
  for await (const [subject, comparison] of paced(comparisons)) {
    const { key } = comparison;
    let { before, after } = comparison;
    if (typeof after === 'function') {
      // The first watch of a row has seen all that happened to it.
      const nameOf = (row: AuditedRow): string => subject + keyOfRow(row, key);
      const isFirst = (row: AuditedRow): boolean => !watched.has(nameOf(row));
      [before, after] = [before.filter(isFirst), (await after()).filter(isFirst)];
      for (const row of [...before, ...after]) watched.add(nameOf(row));
    }
    for (const { row, ...values } of await compareRows(key, before, after))
      changes.push({ ...ownersOf(subject, row), subject, recordId: row.id ?? null, ...values });
  }
  return changes;
}

function ownersOf(
  subject: AuditSubject,
  { companyId, memberId = null, id }: AuditedRow,
): Pick<RecordedChange, 'companyId' | 'memberId'> {
  if (id && subject === 'company') return { companyId: id, memberId };
  return { companyId, memberId: id && subject === 'member' ? id : memberId };
}
