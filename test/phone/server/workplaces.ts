import { pairDisplay } from '../../support/door';
import { addLeaveType } from '../../support/leave';
import { inIstanbul, openPaidWorkplace } from '../../support/paid-workplace';
import { NINE_TO_FIVE } from '../../support/working-hours';
import { openWorkplace, signUp } from '../../support/workplace';

const credentialOf = async (person) => ({
  kind: 'user',
  token: person.token,
  userId: (await person.call('getMe')).id,
});

export async function newWorkplace(server) {
  const { employee, manager } = await openWorkplace(server);
  return {
    people: { employee: await credentialOf(employee), manager: await credentialOf(manager) },
  };
}

/** Someone of each audience, and one of each thing that a screen's path can name. */
export async function busyWorkplace(server) {
  const workplace = await openPaidWorkplace(server);
  const { manager, employee, zone } = workplace;
  const date = '2026-03-13';
  const from = '2026-02-02';
  const change = ({ memberId: id }, body) => manager.call('updateMember', { params: { id }, body });
  const team = await manager.call('createTeam', { body: { name: 'Assembly' } });
  const [supervisor, accountant] = await Promise.all(['Selim', 'Nur'].map(workplace.hire));
  await change(employee, { teamId: team.id });
  await change(supervisor, { teamId: team.id, role: 'supervisor', supervises: [team.id] });
  await change(accountant, { role: 'accountant' });
  const job = await manager.call('createJob', { body: { name: 'Welding' } });
  await workplace.setRate({ jobId: job.id, hourlyRate: '120', from });
  const typeId = await addLeaveType(workplace);
  await manager.call('addHoliday', { body: { date, name: 'Founders’ day' } });
  const display = await pairDisplay(server, workplace, { kiosk: true });
  const shift = await workplace.addShift('03-16T09:00', '03-16T19:00');
  const pattern = await manager.call('createPattern', {
    body: { name: 'Every other day', days: [[NINE_TO_FIVE], []] },
  });
  const request = await employee.call('createRequest', {
    body: {
      kind: 'correction',
      shiftId: shift.id,
      endAt: inIstanbul('03-16T19:30'),
      reason: 'Stocktaking',
    },
  });

  return {
    people: {
      newcomer: await credentialOf(await signUp(server, 'Can Demir')),
      employee: await credentialOf(employee),
      manager: await credentialOf(manager),
      supervisor: await credentialOf(supervisor),
      accountant: await credentialOf(accountant),
      display: { kind: 'display', token: display.token },
    },
    pathParams: {
      date,
      from,
      name: 'turkiye',
      typeId,
      jobId: job.id,
      teamId: team.id,
      displayId: display.id,
      memberId: employee.memberId,
      patternId: pattern.id,
      requestId: request.id,
      shiftId: shift.id,
      zoneId: zone.id,
    },
  };
}
