import type { AuditEntry, AuditQuery, Reply } from '@attendance/contract';
import { wallClockOf } from '@attendance/domain/time-zones';
import { readCompany, type Queryable } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase } from '../../../feature';
import { memberInView } from '../memberships';
import { readEntries } from './read-entries';
import { presentEntry } from './wording/present-entry';
import { wordingFor, type Wording } from './wording/wording';

export interface AuditLog {
  wording: Wording;
  readPage(limit: number, cursor?: string): Promise<Reply<'listAuditEntries'>>;
}

export const listAuditEntries: UseCase<'listAuditEntries'> = async ({ db }, { caller, query }) =>
  (await openLog(db, caller, query)).readPage(query.limit, query.cursor);

/** Whoever may not read the whole company's gets only the entries about themselves. */
export async function openLog(
  db: Queryable,
  caller: MemberCaller,
  query: AuditQuery,
): Promise<AuditLog> {
  const about =
    (query.memberId || caller.scope !== 'company') &&
    (await memberInView(db, caller, query.memberId));
  const company = await readCompany(db, caller.companyId);
  const wallClock = wallClockOf(company.timeZone);
  const wording = wordingFor(query, company.currency, wallClock);
  const filter = { ...query, ...about, companyId: company.id, wallClock };

  return {
    wording,
    async readPage(limit, cursor) {
      const { rows, names, nextCursor } = await readEntries(db, { ...filter, limit, cursor });
      const items: AuditEntry[] = [];
      for await (const row of rows) items.push(presentEntry(row, names, wording));
      return { items, nextCursor };
    },
  };
}
