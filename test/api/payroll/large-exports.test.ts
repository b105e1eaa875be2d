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

it.each(['getReportCsv', 'getPayrollCsv', 'getWorkbook', 'printTimesheets'])(
  '%s is not begun when the database fails midway',
  async (route) => {
    const input = { query: { month: '2026-03' } };
    // More often than a company has places at the gate, since a failed one must give up its own.
    for (let attempt = 0; attempt < 3; attempt++) {
      failAtBatch(3);
      expect(await manager.refusal(route, input)).toBe('internal');
    }
    expect((await manager.call(route, input)).bytes.length).toBeGreaterThan(0);
  },
);
