import { describe, expect, it } from 'vitest';
import { march, openNineToFive } from '../support/mishaps';
import { punch } from '../support/punches';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;
const UNREACHABLE = "Can't reach the server. Check your connection and try again.";
const NOT_SAVED = 'Not saved: this has changed since you opened it';

describe('when the reply to Save is lost', () => {
  async function addShiftUnanswered() {
    const { manager, employee } = await openNineToFive(server);
    const app = await stage.as(manager);
    await app.see('Nobody on shift');
    await app.open(`/missing-shift/2026-03-16?memberId=${employee.memberId}&start=09:00&end=17:00`);
    await app.type('Reason', 'From paper');
    await app.loseNextReply();
    await app.tap('Add shift');
    await app.see(UNREACHABLE);
    const ends = async () =>
      (await employee.call('listShifts', { query: { month: '2026-03' } })).items.map(
        ({ endAt }) => endAt,
      );
    return { app, ends };
  }

  it('a second tap succeeds, and makes no second record', async () => {
    const { app, ends } = await addShiftUnanswered();
    await app.tap('Add shift');
    await app.see('Shift added');
    expect(await ends()).toEqual([march(16, '17:00')]);
  });

  it('an edit before the second tap is not passed off as saved', async () => {
    const { app, ends } = await addShiftUnanswered();
    await app.type('End', '18:00');
    await app.tap('Add shift');
    await app.see(/^Your first try was saved after all/);
    expect(await ends()).toEqual([march(16, '17:00')]);
  });

  it("a second tap on an edit does not take the first for someone else's change", async () => {
    const { manager, zone } = await openNineToFive(server);
    const app = await stage.as(manager);
    await openZone(app);
    await app.type('Zone name', 'Ambar');
    await app.loseNextReply();
    await app.tap('Save zone');
    await app.see(UNREACHABLE);
    await app.tap('Save zone');
    await app.see('Add zone', 'Ambar');
    expect((await manager.call('listZones')).items).toMatchObject([
      { revision: zone.revision + 1 },
    ]);
  });
});

async function openZone(app) {
  for (const label of ['Setup', 'Zones', 'Depo']) await app.tap(label);
}

it("shows another's change to a form's record, keeps what was typed, and then saves both", async () => {
  const { manager, zone } = await openNineToFive(server);
  const app = await stage.as(manager);
  await openZone(app);
  await app.type('Zone name', 'Ambar');
  await manager.call('updateZone', { params: { id: zone.id }, body: { radiusM: 250 } });
  await app.refetch('**/zones');
  await app.tap('Save zone');
  await app.see(NOT_SAVED, /Was: 100 m\s+Now: 250 m/);
  await app.expectAccessible();

  await app.tap('Save zone');
  await app.see('Add zone');
  expect((await manager.call('listZones')).items).toMatchObject([{ name: 'Ambar', radiusM: 250 }]);
});

describe('End shift on Live, opened at 17:20', () => {
  async function openEndShift() {
    const workplace = await openNineToFive(server);
    await workplace.manager.call('updateCompany', { body: { allowBreaks: true } });
    await workplace.start(march(17, '09:00'));
    server.clock.set(march(17, '17:20'));
    const app = await stage.as(workplace.manager);
    await app.tap('Ayşe');
    await app.see('End time');
    const ends = async () =>
      (await workplace.employee.call('getToday')).shifts.map(({ endAt }) => endAt);
    return { ...workplace, app, ends };
  }

  it('leaves an end that was scanned at 17:50', async () => {
    const { app, end, ends } = await openEndShift();
    await end(march(17, '17:50'));
    server.clock.set(march(17, '17:55'));
    await app.refetch('**/presence?*');
    await app.tap('End shift');
    await app.see(NOT_SAVED, /Now: 09:00–17:50/);
    await app.dontSee('End shift');
    expect(await ends()).toEqual([march(17, '17:50')]);
  });

  it('turns to the shift that followed a break', async () => {
    const { app, at, employee, start, ends } = await openEndShift();
    await at(march(17, '17:30'), () => employee.call('takeBreak', punch(server)));
    await start(march(17, '17:45'));
    server.clock.set(march(17, '18:10'));
    await app.refetch('**/presence?*');
    await app.type('End time', '18:05');
    await app.tap('End shift');
    await app.see(NOT_SAVED, /Now: 09:00–17:30; From 17:45/);
    await app.tap('End shift');
    await app.see('Nobody on shift');
    expect(await ends()).toEqual([march(17, '17:30'), march(17, '18:05')]);
  });
});

it('shows a second manager in Review what the first decided, and changes nothing', async () => {
  const { manager, employee, hire, start } = await openNineToFive(server);
  const second = await hire('Can');
  await manager.call('updateMember', {
    params: { id: second.memberId },
    body: { role: 'manager' },
  });
  const params = { id: (await start(march(12, '09:00'))).id };
  const request = await employee.call('createRequest', {
    body: {
      kind: 'missing_shift',
      startAt: march(16, '09:00'),
      endAt: march(16, '19:00'),
      reason: 'Dead phone',
    },
  });
  const app = await stage.as(second, DESK);
  await app.tap('Review');
  await app.see('Approve', 'End at 17:00, as scheduled');

  await manager.call('correctShift', {
    params,
    body: { endAt: march(12, '18:30'), reason: 'I saw her go' },
  });
  await manager.call('approveRequest', { params: { id: request.id }, body: {} });
  // The list is held as it was, as on a slow network.
  await app.page.route('**/review', () => {});
  await app.tap('End at 17:00, as scheduled');
  await app.see('Not saved', '“I saw her go”');
  await app.tap('Approve');
  await app.see('Approved');
  expect(await app.page.getByText('Not saved').count()).toBe(2);
  await app.expectAccessible();
  expect((await manager.call('getShift', { params })).endAt).toBe(march(12, '18:30'));
});
