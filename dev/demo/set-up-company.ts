import { addDays } from '@attendance/domain/calendar';
import { ApiCaller } from '../api-caller';
import type { DemoCalendar } from './calendar';
import { formTeams } from './form-teams';
import {
  DEMO_ACCOUNTANT,
  DEMO_STAFF,
  DEPO,
  GATE_PATTERN,
  WORKSHOP,
  type DemoPerson,
} from './staff';

export const DEMO_PIN = '2580';

interface DemoMember {
  id: string;
  /** What they punch on: their own phone, or the door display. */
  device: ApiCaller;
}

export interface DemoCast {
  manager: ApiCaller;
  door: ApiCaller;
  member(person: DemoPerson): DemoMember;
}

/** The manager's first day: zones, hours, a door display, and the staff with their terms. */
export async function setUpCompany(
  manager: ApiCaller,
  signUp: (person: DemoPerson) => Promise<ApiCaller>,
  { firstDay, today, holiday }: DemoCalendar,
): Promise<DemoCast> {
  await manager.call('createZone', { body: DEPO });
  const door = await pairDoor(manager, (await manager.call('createZone', { body: WORKSHOP })).id);
  await manager.call('setSchedule', {
    body: { days: [1, 2, 3, 4, 5].map((weekday) => ({ weekday, start: '09:00', end: '17:00' })) },
  });
  await manager.call('addHoliday', { body: { date: holiday, name: "Founders' Day" } });
  await manager.call('addHoliday', {
    body: { date: addDays(holiday, 39), name: 'Staff picnic', startsAt: '13:00' },
  });
  const pattern = await manager.call('createPattern', {
    body: { name: 'Gate: day, night, two off', days: GATE_PATTERN },
  });

  async function hire(person: DemoPerson): Promise<DemoMember> {
    if (person.usesKiosk) {
      const { id } = await manager.call('addMember', { body: { displayName: person.name } });
      await manager.call('setPin', { params: { id }, body: { pin: DEMO_PIN } });
      return { id, device: door };
    }
    const device = await signUp(person);
    await device.call('joinCompany', { body: await manager.call('getInvite') });
    const { membership } = await device.call('updateMe', { body: { locationConsent: true } });
    return { id: membership?.id ?? '', device };
  }

  const members = new Map<DemoPerson, DemoMember>();
  for (const person of DEMO_STAFF) {
    const { hourlyRate, patternDay, absence } = person;
    const member = await hire(person);
    const params = { id: member.id };
    members.set(person, member);
    await manager.call('updateMember', { params, body: { payrollId: `G-${100 + members.size}` } });
    await manager.call('setRate', { params, body: { hourlyRate } });
    if (patternDay !== undefined)
      await manager.call('assignPattern', {
        params: pattern,
        body: { memberIds: [member.id], from: firstDay, firstDay: addDays(firstDay, -patternDay) },
      });
    if (absence)
      await manager.call('setAbsence', {
        params,
        body: { ...absence, from: addDays(today, absence.from), to: addDays(today, absence.to) },
      });
  }

  await formTeams(manager, members);
  const { id } = await hire(DEMO_ACCOUNTANT);
  await manager.call('updateMember', { params: { id }, body: { role: 'accountant' } });

  return {
    manager,
    door,
    member(person) {
      const member = members.get(person);
      if (!member) throw new Error(`${person.name} is not on the demo's staff`);
      return member;
    },
  };
}

async function pairDoor(manager: ApiCaller, zoneId: string): Promise<ApiCaller> {
  const params = await manager.call('addDisplay', {
    body: { name: 'Workshop door', zoneId, kiosk: true },
  });
  const { code } = await manager.call('issuePairingCode', { params });
  const { token } = await new ApiCaller(manager.serverUrl).call('pairDisplay', { body: { code } });
  return new ApiCaller(manager.serverUrl, token);
}
