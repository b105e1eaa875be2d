import type { AuditSubject } from '@attendance/contract';
import type { Transaction } from '#db';
import type { WriteRequest } from '../../../feature';
import type { AuditedRow } from './compare-rows';
import { readChanges, type Comparison } from './read-changes';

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
  await audit(tx, await readChanges(comparisons));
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
