import { expect, it } from 'vitest';
import { scheduleAlertsOf, startsInWeek } from '../../support/rota';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace } from '../../support/workplace';

const server = await serverForFile();
const MONDAY = '2026-03-16';
const run = (days, ...blocks) => Array.from({ length: days }, () => blocks);
const fourOnFourOff = (start) => [...run(4, { start, end: '19:00' }), ...run(4)];

async function openWithPattern(days = fourOnFourOff('07:00')) {
  const workplace = await openWorkplace(server);
  const { manager } = workplace;
  const params = await manager.call('createPattern', { body: { name: 'Line 1', days } });
  const assign = (people, dates) =>
    manager.call('assignPattern', {
      params,
      body: { memberIds: people.map(({ memberId }) => memberId), ...dates },
    });
  return { ...workplace, params, assign };
}

it('repeats over its own length, whatever the weekday', async () => {
  const { manager, employee, assign } = await openWithPattern();
  await assign([employee], { from: '2026-03-18' });
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('off off 07:00 07:00 07:00 07:00 off');
  expect(await startsInWeek(manager, employee, '2026-03-23')).toBe(
    'off off off 07:00 07:00 07:00 07:00',
  );
});

it('rotates crews that share it a week apart', async () => {
  const week = (start, end) => [...run(5, { start, end }), ...run(2)];
  const { manager, employee, hire, assign } = await openWithPattern([
    ...week('06:00', '14:00'),
    ...week('14:00', '22:00'),
    ...week('22:00', '06:00'),
  ]);
  const [can, elif] = [await hire('Can'), await hire('Elif')];
  await assign([employee, can], { from: MONDAY });
  await assign([elif], { from: MONDAY, firstDay: '2026-03-23' });

  const mondaysOf = (person) =>
    Promise.all(
      [MONDAY, '2026-03-23', '2026-03-30', '2026-04-06'].map(async (from) =>
        (await startsInWeek(manager, person, from)).slice(0, 5),
      ),
    );
  expect(await mondaysOf(can)).toEqual(['06:00', '14:00', '22:00', '06:00']);
  expect(await mondaysOf(elif)).toEqual(['22:00', '06:00', '14:00', '22:00']);
  expect((await manager.call('listPatterns')).items[0].members).toHaveLength(3);
});

it('never rewrites past days when it is edited, and tells those who follow it', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  await assign([employee], { from: MONDAY });
  const days = fourOnFourOff('08:00');

  const backdated = await manager.problem('updatePattern', {
    params,
    body: { days, from: MONDAY },
  });
  expect(backdated.errors).toMatchObject([{ field: 'from', reason: 'date_in_past' }]);

  await manager.call('updatePattern', { params, body: { days } });
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 08:00 08:00 08:00 off off off');
  expect(await scheduleAlertsOf(server, employee)).toEqual([
    { from: MONDAY },
    { from: '2026-03-17' },
  ]);
});

it('leaves a waiting edit on its date when an earlier one is made, until it is taken back', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  const edit = (start, from) =>
    manager.call('updatePattern', { params, body: { days: fourOnFourOff(start), from } });
  await assign([employee], { from: MONDAY });
  await edit('08:00', '2026-03-19');
  await edit('09:00', '2026-03-18');
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 07:00 09:00 08:00 off off off');

  await manager.call('removePatternEdit', { params: { ...params, from: '2026-03-19' } });
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 07:00 09:00 09:00 off off off');
});

it.each([
  ['naming it', { days: fourOnFourOff('08:00'), replaces: '2026-03-18' }],
  ['sending its days again', { days: fourOnFourOff('08:00') }],
  ['a date alone', {}],
])('postpones a waiting edit by %s', async (_, body) => {
  const { manager, employee, params, assign } = await openWithPattern();
  await assign([employee], { from: MONDAY });
  const waiting = { days: fourOnFourOff('08:00'), from: '2026-03-18' };
  await manager.call('updatePattern', { params, body: waiting });
  await manager.call('updatePattern', { params, body: { ...body, from: '2026-03-19' } });
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 07:00 07:00 08:00 off off off');
});

it('rotates unbroken when it is given again from an earlier date', async () => {
  const { manager, employee, assign } = await openWithPattern();
  await assign([employee], { from: '2026-03-19' });
  await assign([employee], { from: MONDAY });
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 07:00 07:00 07:00 off off off');
});

it('does not return, once deleted, when the entry after it is removed or postponed', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  const { memberId } = employee;
  const from = '2026-03-17';
  await assign([employee], { from: MONDAY });
  await manager.call('setMemberSchedule', { params: { id: memberId }, body: { days: null } });
  await manager.call('archivePattern', { params });

  for (const [name, input] of Object.entries({
    removeSchedule: { params: { from }, query: { memberId } },
    setMemberSchedule: {
      params: { id: memberId },
      body: { days: null, from: '2026-03-25', replaces: from },
    },
  }))
    expect((await manager.problem(name, input)).errors).toMatchObject([
      { reason: 'pattern_deleted' },
    ]);
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 off off off off off off');
});

it('ends, when it is deleted, for someone removed who may be brought back', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  const { memberId } = employee;
  await assign([employee], { from: MONDAY });
  await manager.call('updateMember', { params: { id: memberId }, body: { status: 'removed' } });
  await manager.call('archivePattern', { params });
  expect((await manager.call('listSchedules', { query: { memberId } })).items).toMatchObject([
    { from: '2026-03-18', pattern: null },
    { from: MONDAY, pattern: { name: 'Line 1' } },
  ]);
});

it('changes length only until someone has been given it', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  await manager.call('updatePattern', {
    params,
    body: { days: fourOnFourOff('07:00').slice(3, 5) },
  });
  await assign([employee], { from: MONDAY });

  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 off 07:00 off 07:00 off 07:00');
  expect(
    await manager.refusal('updatePattern', { params, body: { days: fourOnFourOff('07:00') } }),
  ).toBe('pattern_length_fixed');
});

it('is archived once nobody follows it, and past days keep its hours', async () => {
  const { manager, employee, params, assign } = await openWithPattern();
  await assign([employee], { from: MONDAY });
  expect(await manager.refusal('archivePattern', { params })).toBe('pattern_in_use');

  await manager.call('setMemberSchedule', {
    params: { id: employee.memberId },
    body: { days: null },
  });
  await manager.call('archivePattern', { params });
  expect((await manager.call('listPatterns')).items).toEqual([]);
  expect(await startsInWeek(manager, employee, MONDAY)).toBe('07:00 off off off off off off');
});

it('is given to nobody if one of those named belongs to another company', async () => {
  const [{ manager, employee, params }, rival] = await Promise.all([
    openWithPattern(),
    openWorkplace(server),
  ]);
  const body = { memberIds: [employee.memberId, rival.employee.memberId] };
  expect(await manager.refusal('assignPattern', { params, body })).toBe('not_found');
  expect((await manager.call('listPatterns')).items).toMatchObject([{ everUsed: false }]);
});
