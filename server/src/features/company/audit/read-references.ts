import { and, eq } from 'drizzle-orm';
import {
  inList,
  jobs,
  leaveTypes,
  schedulePatterns,
  teams,
  zones,
  type BeforeAndAfter,
  type Transaction,
} from '#db';
import type { RecordedChange } from '../../../feature';
import { mapPaced } from '../../../pacing/paced';
import type { ReferenceField } from '../../identity/writes';

const TABLES = {
  teamId: teams,
  jobId: jobs,
  typeId: leaveTypes,
  zoneId: zones,
  patternId: schedulePatterns,
} satisfies Record<ReferenceField, unknown>;

function idsIn({ before, after }: BeforeAndAfter, field: string): string[] {
  return [before?.[field], after?.[field]].filter((id) => typeof id === 'string');
}

/** By id. One that the changes themselves deleted has the name that it had. */
export async function readReferenceNames(
  tx: Transaction,
  companyId: string,
  changes: readonly RecordedChange[],
): Promise<Map<string, string>> {
  const names = new Map<string, string>();
  for (const { recordId, before } of changes)
    if (recordId && typeof before?.name === 'string') names.set(recordId, before.name);

  for (const [field, table] of Object.entries(TABLES)) {
    const ids = (await mapPaced(changes, (change) => idsIn(change, field))).flat();
    if (ids.length === 0) continue;
    const rows = await tx
      .select({ id: table.id, name: table.name })
      .from(table)
      .where(and(eq(table.companyId, companyId), inList(table.id, ids)));
    for (const { id, name } of rows) names.set(id, name);
  }
  return names;
}

export function namesIn(
  change: RecordedChange,
  names: Map<string, string>,
): Record<string, string> | null {
  const ids = Object.keys(TABLES).flatMap((field) => idsIn(change, field));
  const named = ids.flatMap((id) => (names.has(id) ? [[id, names.get(id)]] : []));
  return named.length > 0 ? Object.fromEntries(named) : null;
}
