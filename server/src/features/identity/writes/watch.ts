import type { AuditSubject } from '@attendance/contract';
import type { SQL } from 'drizzle-orm';
import type { MySqlTable } from 'drizzle-orm/mysql-core';
import { primaryKeyOf, type Transaction } from '#db';
import type { AuditedField, UnauditedColumn } from './audited-fields';
import type { AuditedRow, RowKey } from './compare-rows';
import { isRecording, recordRows } from './record-changes';

/** A new column of a watched table does not compile until `audited-fields.ts` says whether it is recorded. */
type WithKnownColumns<Table extends MySqlTable> = Table & {
  [
    Column in Exclude<
      keyof Table['$inferSelect'],
      AuditedField | UnauditedColumn
    > as `${Column & string} in audited-fields.ts`
  ]: never;
};

/**
 * Call it just before changing rows: it locks them, and whatever has become of them by the commit goes in
 * the audit log, new and deleted rows too. So `which` must still match them once they have changed.
 */
export function watch<Table extends MySqlTable>(
  tx: Transaction,
  subject: AuditSubject,
  table: WithKnownColumns<Table>,
  which: SQL | undefined,
): Promise<void> {
  const read = async (): Promise<AuditedRow[]> =>
    (await tx
      .select()
      .from<MySqlTable>(table)
      .where(which)
      .for('update')) as unknown as AuditedRow[];
  return watchThrough(tx, subject, Object.keys(primaryKeyOf(table)) as RowKey, read);
}

/** The same for records that span tables. */
export async function watchThrough(
  tx: Transaction,
  subject: AuditSubject,
  key: RowKey,
  read: () => Promise<AuditedRow[]>,
): Promise<void> {
  if (isRecording(tx)) recordRows(tx, subject, { key, before: await read(), after: read });
}
