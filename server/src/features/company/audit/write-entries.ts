import type { AuditAction, AuditVerb } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import {
  auditEntries,
  inList,
  insertAll,
  matching,
  members,
  newId,
  type AuditRow,
  type Transaction,
} from '#db';
import type { RecordedChange } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { namesIn, readReferenceNames } from './read-references';
import { toStored } from './stored-values';

export type NewAuditEntry = Omit<AuditRow, 'format'>;

interface Act {
  action: AuditAction;
  /** Null for the server. */
  actor: { userId: string; memberId?: string; apiKeyId?: string } | null;
  at: Instant;
}

/** An import's thousands go in turns, so that punches get through between them. */
const CHANGES_AT_ONCE = 100;

/** The only code that writes to the log. */
export async function writeEntries(
  tx: Transaction,
  act: Act,
  changes: readonly RecordedChange[],
): Promise<NewAuditEntry[]> {
  const written: NewAuditEntry[] = [];
  for (const [companyId, ofCompany] of groupBy(changes, (change) => change.companyId)) {
    const actorId = await actorIdOf(tx, companyId, act, ofCompany);
    const names = await readReferenceNames(tx, companyId, ofCompany);
    while (ofCompany.length > 0) {
      const entries = ofCompany.splice(0, CHANGES_AT_ONCE).map((change) => ({
        ...change,
        actorId,
        apiKeyId: act.actor?.apiKeyId ?? null,
        ...toStored(change),
        id: newId(act.at),
        at: act.at,
        verb: verbOf(change, act),
        names: namesIn(change, names),
      }));
      await dropPersonalOfErased(tx, companyId, entries);
      await insertAll(tx, auditEntries, entries);
      written.push(...entries);
    }
  }
  return written;
}

/** An account that the changes deleted has no row now, but they are all about it. */
async function actorIdOf(
  tx: Transaction,
  companyId: string,
  { actor }: Act,
  [first]: RecordedChange[],
): Promise<string | null> {
  if (!actor || actor.memberId) return actor?.memberId ?? null;
  const [own] = await tx
    .select({ id: members.id })
    .from(members)
    .where(matching(members, { companyId, userId: actor.userId }));
  return own?.id ?? first?.memberId ?? null;
}

/** What an action does besides, as an import sets wages, is named by what became of the record. */
function verbOf({ subject, before, after }: RecordedChange, { action }: Act): AuditVerb {
  const [declared, verb] = action.split('.');
  if (subject === declared && !(verb === 'added' && before)) return verb as AuditVerb;
  return !before ? 'added' : after ? 'changed' : 'removed';
}

/** The transaction may itself have erased or deleted the member, and nothing would erase them again. */
async function dropPersonalOfErased(
  tx: Transaction,
  companyId: string,
  entries: NewAuditEntry[],
): Promise<void> {
  const personal = entries.filter((entry) => entry.personal);
  if (personal.length === 0) return;
  const isNamed = inList(
    members.id,
    personal.flatMap(({ memberId }) => memberId ?? []),
  );
  const rows = await tx
    .select({ id: members.id })
    .from(members)
    .where(matching(members, { companyId, isErased: false }, isNamed));
  const whole = new Set<string | null>(rows.map(({ id }) => id));
  for (const entry of personal) if (!whole.has(entry.memberId)) entry.personal = null;
}
