import { sql, type Column, type SQL } from 'drizzle-orm';
import { Refusal } from '../../../refusal';

/** Refuses a write that was made on an older revision of a record that is now locked. */
export function assertSeen(
  record: { revision: number },
  { revision: seen }: { revision?: number },
): void {
  if (seen !== undefined && seen !== record.revision)
    throw new Refusal('changed_meanwhile', {
      detail: `Its revision is now ${record.revision}. Read it again.`,
    });
}

export function nextRevision(record: { revision: number }, request: { revision?: number }): number {
  assertSeen(record, request);
  return record.revision + 1;
}

/** For a change that follows from something else, which an open form must not undo unseen. */
export function revised(table: { revision: Column }): { revision: SQL } {
  return { revision: sql`${table.revision} + 1` };
}
