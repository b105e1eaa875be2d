import { MAX_AUDIT_PAGE, type AuditEntry, type Reply } from '@attendance/contract';
import type { UseCase } from '../../../feature';
import { csvHeader, csvRows, type CsvRow } from '../../../files/csv';
import { openLog, type AuditLog } from './list-entries';

const COLUMNS = ['date', 'time', 'actor', 'action', 'person', 'description', 'details'];

export const getAuditCsv: UseCase<'getAuditCsv'> = async (services, { caller, query }) => {
  const log = await openLog(services.db, caller, query);
  // Read now, so that the file ends before the entry for its own download.
  const newest = await log.readPage(MAX_AUDIT_PAGE);
  const name = ['audit-log', query.month, query.from, query.to].filter(Boolean).join('-');
  return {
    name: `${name}.csv`,
    content: writeCsv(log, newest),
  };
};

async function* writeCsv(log: AuditLog, newest: Reply<'listAuditEntries'>): AsyncGenerator<string> {
  yield csvHeader(COLUMNS);
  for (let page = newest; ; page = await log.readPage(MAX_AUDIT_PAGE, page.nextCursor)) {
    yield csvRows(page.items.map((entry) => rowOf(entry, log)));
    if (!page.nextCursor) return;
  }
}

function rowOf(entry: AuditEntry, { wording: { wallClock } }: AuditLog): CsvRow {
  const at = Date.parse(entry.at);
  const details = entry.details.map(
    ({ label, was, value }) => `${label}: ${was === null ? '' : `${was} → `}${value}`,
  );
  return [
    wallClock.dateAt(at),
    wallClock.timeAt(at),
    entry.actorName,
    entry.action,
    entry.memberName,
    entry.sentence,
    details.join(' | '),
  ];
}
