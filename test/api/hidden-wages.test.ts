import { MONEY_MARK, routes } from '@attendance/contract';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { eq } from 'drizzle-orm';
import { adjustments, rates } from '../../server/src/db';
import { march } from '../support/mishaps';
import { phoneOf } from '../support/pushes';
import { sampleInput } from '../support/samples';
import { serverForFile } from '../support/server-for-file';
import { askForSunday, openFactory } from '../support/teams';
import { REACHES, WHO_MAY_CALL } from './who-may-call';

const server = await serverForFile();
const month = '2026-03';
const kindOf = ({ method, path }) => WHO_MAY_CALL[`${method} ${path}`];
const aboutTheTeam = Object.keys(routes).filter((name) =>
  REACHES[kindOf(routes[name])]?.supervisor?.includes('team'),
);

it.each(aboutTheTeam)(
  '%s, which shows a supervisor others, is no file and can blank its money',
  (name) => {
    const { download, reply = z.null() } = routes[name];
    const unblankable = [];
    JSON.stringify(z.toJSONSchema(reply), (key, schema) => {
      const forms = schema?.anyOf ?? [schema];
      const isMarked = forms.some((form) => form?.[MONEY_MARK]);
      const soundsLikeMoney =
        /(pay|rate|salary|amount|gross|cost|wage)$/i.test(key) &&
        forms.some((form) => form?.type === 'string');
      const isField = Number.isNaN(Number(key));
      if (isField && (isMarked ? !forms.some(({ type }) => type === 'null') : soundsLikeMoney))
        unblankable.push(key);
      return schema;
    });
    expect({ download, unblankable }).toEqual({ download: undefined, unblankable: [] });
  },
);

async function eventfulMonth() {
  const factory = await openFactory(server);
  const { manager, supervisor, employee, start, end, exit } = factory;
  const phone = await phoneOf(server, supervisor);
  await manager.call('setRate', {
    params: { id: supervisor.memberId },
    body: { hourlyRate: '40' },
  });
  await manager.call('setRate', {
    params: { id: employee.memberId },
    body: { from: '2026-03-01', hourlyRate: '7391' },
  });
  for (const person of [employee, supervisor]) {
    await start(march(10, '09:00'), person);
    await end(march(10, '19:00'), person);
  }
  await start(march(12, '09:00'));
  await start(march(17, '07:00'));
  await exit(march(17, '08:30'));
  await askForSunday(employee);
  await manager.call('addAdjustment', {
    body: {
      memberId: employee.memberId,
      date: '2026-03-11',
      amount: '500.00',
      reason: 'Bonus of 500',
    },
  });
  return { ...factory, phone };
}

it('shows a supervisor the very same whatever their team earns', async () => {
  const factory = await eventfulMonth();
  const { manager, supervisor, employee, phone } = factory;
  const calls = [];
  for (const [name, route] of Object.entries(routes))
    if (route.method === 'GET') calls.push([name, await sampleInput(name, factory, server)]);
  const readAll = async (reader) =>
    Object.fromEntries(
      await Promise.all(
        calls.map(async ([name, input]) => [name, await (await reader.send(name, input)).text()]),
      ),
    );
  const reportOfManager = () => manager.call('getReport', { query: { month } });

  const pushes = await phone.pushes();
  expect(pushes.length).toBeGreaterThan(1);
  expect(pushes.map(({ title, body }) => title + body).join()).not.toMatch(/7.?391|\d[.,]\d\d\b/);

  const [seen, report] = [await readAll(supervisor), await reportOfManager()];
  await server.db
    .update(rates)
    .set({ hourlyRate: '8123.45' })
    .where(eq(rates.memberId, employee.memberId));
  await server.db
    .update(adjustments)
    .set({ amount: '-70.00', reason: 'Advance of 70' })
    .where(eq(adjustments.memberId, employee.memberId));
  expect(await reportOfManager()).not.toEqual(report);
  expect(await readAll(supervisor)).toEqual(seen);
});

it("leaves a supervisor their own pay and everyone's hours, and an accountant all", async () => {
  const { manager, supervisor, accountant } = await eventfulMonth();
  const query = { from: '2026-03-10', to: '2026-03-10' };
  expect(await supervisor.call('getReport', { query })).toMatchObject({
    pay: null,
    overtimeMinutes: 240,
    rows: [
      { employee: 'Ayşe', overtimeMinutes: 120, pay: null },
      { employee: 'Selim', pay: '120.00' },
    ],
    days: [{ pay: null }],
  });
  expect(await supervisor.call('getTimesheet', { query })).toMatchObject({
    pay: '120.00',
    days: [{ lines: [{ amount: '120.00' }] }],
  });
  expect(
    (await supervisor.call('listMembers')).items.map(
      ({ hourlyRate }) => hourlyRate && Number(hourlyRate),
    ),
  ).toEqual([null, 40]);
  expect(await accountant.call('getReport', { query })).toEqual(
    await manager.call('getReport', { query }),
  );
});
