import { pairDisplay } from '../../support/door';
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
      display: { kind: 'display', token: display.token },
    },
    pathParams: {
      date,
      from: '2026-02-02',
      displayId: display.id,
      memberId: employee.memberId,
      patternId: pattern.id,
      requestId: request.id,
      shiftId: shift.id,
      zoneId: zone.id,
    },
  };
}
