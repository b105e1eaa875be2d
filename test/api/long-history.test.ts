import { routes } from '@attendance/contract';
import { HOUR } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import {
  alerts,
  auditEntries,
  insertAll,
  inTransaction,
  issues,
  shiftRequests,
  shifts,
} from '../../server/src/db';
import { grantedCall } from '../support/granted-call';
import { rowsScannedBy } from '../support/rows-scanned';
import { serverForFile } from '../support/server-for-file';
import { openWorkplace } from '../support/workplace';

const PAST_ROWS = 2000;

const server = await serverForFile();
const workplace = await openWorkplace(server);
const {
  company,
  manager,
  employee: { memberId },
} = workplace;

const past = Array.from({ length: PAST_ROWS }, (_, index) => {
  const at = Date.parse('2026-03-01') - index * 6 * HOUR;
  const times = { at, startAt: at, endAt: at + HOUR, raisedAt: at, createdAt: at, updatedAt: at };
  return { ...times, companyId: company.id, id: `00${at}`, memberId, needsReview: false };
});
await inTransaction(server.db, async (tx) => {
  const add = (table, fields) =>
    insertAll(
      tx,
      table,
      past.map((row) => ({ ...row, ...fields })),
    );
  await add(shifts, { startMethod: 'qr', endMethod: 'qr', flags: [], voided: false, revision: 2 });
  await add(alerts, { kind: 'auto_exit', details: {}, forManagers: true });
  await add(auditEntries, { subject: 'pin', verb: 'set', values: { before: null, after: {} } });
  await add(shiftRequests, { kind: 'missing_shift', status: 'approved' });
  await add(issues, { authorId: memberId, title: 'Door', body: 'It sticks', status: 'resolved' });
});
await manager.call('setRate', { params: { id: memberId }, body: { hourlyRate: '100' } });
await manager.call('setLock', { body: { through: '2026-01-31' } });
await server.db.$client.query(
  'analyze table audit_entries, shifts, alerts, shift_requests, issues',
);

const reads = Object.keys(routes).filter(
  (name) => routes[name].method === 'GET' && name !== 'downloadMyData',
);

it.each([...reads, 'setLock', 'previewCost', 'endShift'])(
  '%s does not read through years of history',
  async (name) => {
    const { caller, sample } = await grantedCall(name, workplace, server);
    expect(await rowsScannedBy(server, () => caller.call(name, sample))).toBeLessThan(
      PAST_ROWS / 2,
    );
  },
);
