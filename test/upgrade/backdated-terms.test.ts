import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../dev/api-caller';
import { TUESDAY_MORNING } from '../support/server-for-file';
import { startTestServer } from '../support/test-server';
import { RELEASED_FORMATS, restoreDatabase } from './released-formats';

it('keeps every day of a format 1 history whose first entry is not its earliest', async () => {
  const [format] = RELEASED_FORMATS;
  const rowOf = (name) => format.rows.find(([table]) => table === name)[1];
  const [rate, hours] = [rowOf('rates'), rowOf('schedule_plans')];
  const from = '2026-01-15';
  const cycle = hours.cycle.replaceAll('09:00', '07:00');
  const database = await restoreDatabase({
    ...format,
    rows: [
      ...format.rows,
      ['rates', { ...rate, from, hourly_rate: '90', entry_id: '01KJMA0FM0GT4NQX7T8HAM0TC9' }],
      ['schedule_plans', { ...hours, from, to: '2026-02-01', cycle, is_first: 0 }],
    ],
  });
  const server = await startTestServer({ databaseUrl: database.url });
  onTestFinished(() => server.close().then(database.drop));
  server.clock.set(TUESDAY_MORNING);
  const manager = new ApiCaller(
    server.url,
    format.answers.find(({ name }) => name === 'getReview').token,
  );

  await manager.call('setLock', { body: { through: null } });
  const query = { from: '2026-01-14', to: '2026-02-02', memberId: rate.member_id };
  const { days } = await manager.call('getTimesheet', { query });
  expect(
    [days[0], days[1], days.at(-1)].map((day) => `${day.hourlyRate} ${day.scheduledMinutes}`),
  ).toEqual(['100.00 480', '90.00 600', '100.00 480']);
});
