import type { AuditAction, AuditSubject, Route } from '@attendance/contract';
import { rangeOfMonth } from '@attendance/domain/calendar';
import { inTransaction, type Transaction } from '#db';
import { hasRole, type MemberCaller } from '../../../callers';
import type { AnyUseCase, AuditWriter } from '../../../feature';
import { record, recordingChanges } from '../../identity/writes';
import { writeEntries, type NewAuditEntry } from './write-entries';

/** Hears of a member's entries in their transaction. */
export type AuditListener = (
  tx: Transaction,
  caller: MemberCaller,
  entries: NewAuditEntry[],
) => Promise<void>;

/** Hands a use case the writer for its route's audit action. A file is recorded here, before any of it is sent. */
export function auditing(
  { audit: action, download }: Route,
  useCase: AnyUseCase,
  listener: AuditListener,
): AnyUseCase {
  if (typeof action !== 'string') return useCase;

  return async (services, request) => {
    const { caller, query } = request;
    const audit: AuditWriter = async (tx, changes) => {
      const actor = caller && 'userId' in caller ? caller : null;
      const entries = await writeEntries(tx, { action, actor, at: services.clock() }, changes);
      if (hasRole(caller)) await listener(tx, caller, entries);
    };
    const result = await useCase(services, { ...request, audit });
    if (!download || !hasRole(caller)) return result;

    await inTransaction(services.db, (tx) =>
      recordingChanges(tx, { audit }, async () => recordFile(tx, action, caller, query ?? {})),
    );
    return result;
  };
}

function recordFile(
  tx: Transaction,
  action: AuditAction,
  { companyId, scope }: MemberCaller,
  { month, ...asked }: { month?: string },
): void {
  if (scope === 'own') return;
  const subject = action.split('.')[0] as AuditSubject;
  record(tx, subject, { ...asked, ...(month && rangeOfMonth(month)), companyId });
}
