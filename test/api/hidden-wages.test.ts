import { MONEY_MARK, routes } from '@attendance/contract';
import { expect, it } from 'vitest';
import { z } from 'zod';
import { eq } from 'drizzle-orm';
import { adjustments, jobRates, rates } from '../../server/src/db';
import { addLeaveType } from '../support/leave';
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

/** A job at its own rate, a premium, an average, a missed meal, a holiday and leave, for the employee. */
async function earnEveryKindOfLine(factory, wage) {
  const { manager, employee } = factory;
  const { memberId } = employee;
  const from = '2026-03-01';
  const { id: jobId } = await manager.call('createJob', { body: { name: 'Welding' } });
  for (const body of [wage, { jobId, hourlyRate: '5000' }])
    await manager.call('setRate', { params: { id: memberId }, body: { ...body, from } });
  await manager.call('setPayRules', {
    body: {
      from,
      rules: [{ kind: 'weekly', afterMinutes: 900, mult: '1.5' }],
      premiums: [{ name: 'Evening', percent: '10', start: '18:00', end: '22:00' }],
      meals: [{ overMinutes: 300, byMinutes: 300 }],
      averageRate: true,
      paidHolidays: true,
    },
  });
  await manager.call('addHoliday', { body: { date: '2026-03-13', name: 'Feast' } });
  await manager.call('addShift', {
    body: {
      memberId,
      jobId,
      startAt: march(11, '09:00'),
      endAt: march(11, '20:00'),
      reason: 'Rush',
    },
  });
  const typeId = await addLeaveType(factory);
  await manager.call('createLeave', {
    body: { memberId, typeId, from: '2026-03-05', to: '2026-03-05' },
  });
}

it.each([
  [{ hourlyRate: '7391' }, { hourlyRate: '8123.45' }],
  [{ monthlySalary: '7391', monthlyHours: '225' }, { monthlySalary: '8123.45' }],
])(
  'shows a supervisor the very same whether their team earns %j or %j',
  async (wage, otherWage) => {
    const factory = await eventfulMonth();
    const { manager, supervisor, employee, phone } = factory;
    await earnEveryKindOfLine(factory, wage);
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
      .set({ hourlyRate: null, ...wage, ...otherWage })
      .where(eq(rates.memberId, employee.memberId));
    await server.db
      .update(jobRates)
      .set({ hourlyRate: '6001.23' })
      .where(eq(jobRates.memberId, employee.memberId));
    await server.db
      .update(adjustments)
      .set({ amount: '-70.00', reason: 'Advance of 70' })
      .where(eq(adjustments.memberId, employee.memberId));
    expect(await reportOfManager()).not.toEqual(report);
    expect(await readAll(supervisor)).toEqual(seen);
  },
);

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
