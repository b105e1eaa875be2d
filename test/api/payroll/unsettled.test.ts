import { expect, it } from 'vitest';
import { march, openNineToFive } from '../../support/mishaps';
import { serverForFile } from '../../support/server-for-file';

const server = await serverForFile();
const through = (day) => ({ body: { through: `2026-03-${day}` } });
const WAITS = { code: 'needs_review', errors: [{ reason: 'refused_punches' }] };

it('makes a lock wait for the refused punches of its own days, until they are decided', async () => {
  const { manager, endWithoutStart } = await openNineToFive(server);
  await endWithoutStart(march(12, '12:00'));
  await manager.call('setLock', through(11));
  expect(await manager.problem('setLock', through(12))).toMatchObject(WAITS);

  const [{ id }] = (await manager.call('getReview')).items;
  await manager.call('dismissRefusedPunch', { params: { id } });
  await endWithoutStart(march(10, '17:00'));
  await manager.call('setLock', through(12));
});

it('makes it wait for the refused end of its last night', async () => {
  const { manager, start, exit, endWithoutStart } = await openNineToFive(server);
  await start(march(12, '22:00'));
  await exit(march(12, '23:00'));
  await endWithoutStart(march(13, '06:00'));
  expect(await manager.problem('setLock', through(12))).toMatchObject(WAITS);
});

it('tells what is unsettled in some days, and names those with hours and no rate', async () => {
  const { manager, employee, hire, start, end, endWithoutStart } = await openNineToFive(server);
  const [can, elif] = [await hire('Can'), await hire('Elif')];
  await start(march(9, '09:00'), can, { mocked: true });
  await end(march(9, '17:00'), can);
  await start(march(10, '09:00'), elif);
  await end(march(10, '17:30'), elif);
  await endWithoutStart(march(11, '17:00'));
  const times = { startAt: march(13, '09:00'), endAt: march(13, '17:00') };
  await employee.call('createRequest', {
    body: { kind: 'missing_shift', ...times, reason: 'Flat' },
  });
  const unsettled = (query) => manager.call('getUnsettled', { query });

  expect(await unsettled({ to: '2026-03-15' })).toMatchObject({
    shiftsToReview: 1,
    openRequests: 1,
    refusedPunches: 1,
    noShows: 0,
    hoursWithoutRate: {
      count: 2,
      people: [
        { employee: 'Can', minutes: 480 },
        { employee: 'Elif', minutes: 510 },
      ],
    },
    overtimeWithoutRate: { count: 1, people: [{ memberId: elif.memberId, minutes: 30 }] },
  });
  const onlyElif = {
    shiftsToReview: 0,
    openRequests: 0,
    refusedPunches: 0,
    noShows: 0,
    hoursWithoutRate: { count: 1 },
  };
  expect(await unsettled({ from: '2026-03-10', to: '2026-03-10' })).toMatchObject(onlyElif);
  expect(await unsettled({ to: '2026-03-15', memberId: elif.memberId })).toMatchObject(onlyElif);
});
