import type { AuditSubject } from '@attendance/contract';
import type { Transaction } from '#db';
import type { RecordedChange, WriteRequest } from '../../../feature';
import { paced } from '../../../pacing/paced';
import { compareRows, keyOfRow, type AuditedRow, type RowKey } from './compare-rows';

interface Comparison {
  key: RowKey;
  before: readonly AuditedRow[];
  /** A function is called once the transaction's work is done. */
  after: readonly AuditedRow[] | (() => Promise<AuditedRow[]>);
}

const comparisonsOf = new WeakMap<Transaction, [AuditSubject, Comparison][]>();

/** Runs a transaction's work, and then puts what it recorded in the audit log. `writeOnce` does this itself. */
export async function recordingChanges<Result>(
  tx: Transaction,
  { audit }: Pick<WriteRequest, 'audit'>,
  work: () => Promise<Result>,
): Promise<Result> {
  if (!audit) return work();
  const comparisons: [AuditSubject, Comparison][] = [];
  comparisonsOf.set(tx, comparisons);
  const result = await work();
  await audit(tx, await changesIn(comparisons));
  return result;
}

/** Not in a punch, so code that punches share need not read anything for the log. */
export function isRecording(tx: Transaction): boolean {
  return comparisonsOf.has(tx);
}

/** For rows that are at hand. Otherwise use `watch`. */
export function recordRows(tx: Transaction, subject: AuditSubject, comparison: Comparison): void {
  comparisonsOf.get(tx)?.push([subject, comparison]);
}

/** For something new, or an act that leaves no row to compare. */
export function record(tx: Transaction, subject: AuditSubject, row: AuditedRow): void {
  recordRows(tx, subject, { key: [], before: [], after: [row] });
}

async function changesIn(comparisons: [AuditSubject, Comparison][]): Promise<RecordedChange[]> {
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
