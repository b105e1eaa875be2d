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
function atBatch(number, interrupt) {
  vi.restoreAllMocks();
  const pool = server.db.$client;
  const query = pool.query.bind(pool);
  const seen = { batches: 0 };
  vi.spyOn(pool, 'query').mockImplementation(async (statement, values) => {
    if (statement.sql?.includes('from `rates`') && ++seen.batches === number) await interrupt();
    return query(statement, values);
  });
  return seen;
}

it('stops a report whose client has left, with a log line and a metric', async () => {
  const logged = (text) => server.logLines.filter((line) => line.includes(text));
  const leaving = new AbortController();
  const seen = atBatch(2, async () => {
    leaving.abort();
    await vi.waitUntil(() => logged('The client left').length > 0, 20_000);
  });
  const headers = { authorization: `Bearer ${manager.token}` };
  await fetch(`${server.url}/reports?month=2026-03`, { headers, signal: leaving.signal }).catch(
    () => {},
  );

  await vi.waitUntil(() => logged('Work was stopped').length > 0, 20_000);
  expect(seen.batches).toBe(2);
  expect(logged('A request failed')).toEqual([]);
  const metrics = await server.metrics.metrics();
  expect(metrics).toContain('gate_stopped_total{method="GET",route="/reports"} 1');
  expect(metrics).toContain('_count{method="GET",route="/reports",status="499"} 1');
});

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
      atBatch(3, () => Promise.reject(new Error('Gone')));
      expect(await manager.refusal(route, input)).toBe('internal');
    }
    expect((await manager.call(route, input)).bytes.length).toBeGreaterThan(0);
  },
);
