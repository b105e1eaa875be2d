import { afterEach, beforeAll, expect, it, vi } from 'vitest';
import { openPaidWorkplace } from '../../support/paid-workplace';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
let manager;

beforeAll(async () => {
  ({ manager } = await openPaidWorkplace(server));
  const names = Array.from({ length: 600 }, (_, index) => `Person ${index}`);
  await manager.call('importMembers', { body: Buffer.from(['Name', ...names].join('\n')) });
});
afterEach(() => vi.restoreAllMocks());

/** People are read in batches, each with one query for their rates. */
function failAtBatch(number) {
  vi.restoreAllMocks();
  const pool = server.db.$client;
  const query = pool.query.bind(pool);
  let batches = 0;
  vi.spyOn(pool, 'query').mockImplementation((statement, values) =>
    statement.sql?.includes('from `rates`') && ++batches === number
      ? Promise.reject(new Error('Gone'))
      : query(statement, values),
  );
}

it('refuses to print a year of 600 people at once', async () => {
  const query = { from: '2026-01-01', to: '2026-12-31' };
  expect(await manager.refusal('printTimesheets', { query })).toBe('too_many_pages');
});

it.each([
  ['getReportCsv', '"internal"'],
  ['getPayrollCsv', 'terminated'],
  ['getWorkbook', 'terminated'],
  ['printTimesheets', 'terminated'],
])('%s fails, rather than ends, when the database does midway', async (route, failure) => {
  const download = () => manager.call(route, { query: { month: '2026-03' } });
  // More often than there may be files under way, since a failed one must give up its place.
  for (let attempt = 0; attempt < 5; attempt++) {
    failAtBatch(3);
    await expect(download()).rejects.toThrow(failure);
  }
  expect((await download()).bytes.length).toBeGreaterThan(0);
});
