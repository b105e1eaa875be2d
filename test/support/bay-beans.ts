import { addDays } from '@attendance/domain/calendar';
import { PRESETS } from '@attendance/domain/pay';
import type { TestServer } from './test-server';
import { DEPO, openWorkplace } from './workplace';

export const THIS_MONDAY = '2026-03-16';
export const NEXT_MONDAY = '2026-03-23';

export const CAFE_SHIFTS = [
  { name: 'Open', start: '06:30', end: '15:00' },
  { name: 'Morning', start: '07:00', end: '12:00' },
  { name: 'Midday', start: '12:00', end: '17:00' },
  { name: 'Close', start: '14:00', end: '21:00' },
];

/** 18 people and 72 shifts: from Monday, the number of each day's shift. */
export const CAFE_WEEK = {
  'Ava Lopez': '1112...',
  'Ben Chen': '22...33',
  'Cara Diaz': '3..4.44',
  'Dev Patel': '.444.1.',
  'Eli Ross': '111...2',
  'Fay Kim': '2...333',
  'Gus Ortiz': '..344.4',
  'Hana Lee': '44.11..',
  'Ian Cole': '.2.2.11',
  'Jo Park': '..2.141',
  'Kai Moore': '.3344..',
  'Lia Shah': '444...1',
  'Max Reed': '11...22',
  'Nia Webb': '2..333.',
  'Omar Ali': '...1114',
  'Pia Roth': '3.1..44',
  'Quin Fox': '.222.1.',
  'Rae Sims': '4...223',
};

/** A café in California with two teams, sites and jobs, and no rota yet. */
export async function openBayBeans(server: TestServer) {
  const details = { name: 'Bay Beans', timeZone: 'America/Los_Angeles', currency: 'USD' };
  const { manager, employee, zone } = await openWorkplace(server, details);
  const create = async (route, name) => (await manager.call(route, { body: { name } })).id;
  await manager.call('setPayRules', { body: PRESETS.california });
  await manager.call('setWorkLimits', { body: { minRestMinutes: 11 * 60 } });
  const pier = await manager.call('createZone', { body: { ...DEPO, name: 'Pier', lat: 41.1 } });
  const teams = [await create('createTeam', 'Front'), await create('createTeam', 'Kitchen')];
  const jobs = [await create('createJob', 'Barista'), await create('createJob', 'Cook')];

  const ids: Record<string, string> = {};
  for (const [index, displayName] of Object.keys(CAFE_WEEK).entries()) {
    const { id } =
      index === 0
        ? { id: employee.memberId }
        : await manager.call('addMember', { body: { displayName } });
    const body = { displayName, teamId: teams[Number(index >= 11)] };
    await manager.call('updateMember', { params: { id }, body });
    await manager.call('setRate', { params: { id }, body: { hourlyRate: '20' } });
    ids[displayName] = id;
  }

  async function publishThisWeek() {
    const days = Object.entries(CAFE_WEEK).flatMap(([name, week], index) =>
      week.split('').flatMap((digit, day) => {
        const { start, end } = CAFE_SHIFTS[Number(digit) - 1] ?? {};
        const place = { jobId: jobs[Number(index >= 11)], zoneId: index % 3 ? pier.id : zone.id };
        const date = addDays(THIS_MONDAY, day);
        return start ? { memberId: ids[name], date, blocks: [{ start, end, ...place }] } : [];
      }),
    );
    await manager.call('setNamedShifts', { body: { items: CAFE_SHIFTS } });
    await manager.call('saveRotaDraft', { body: { days } });
    await manager.call('publishRota', { body: { from: THIS_MONDAY, to: addDays(THIS_MONDAY, 6) } });
  }

  /** Next week in the notation of `CAFE_WEEK`, with a ? for any other hours. */
  async function nextWeek(state: 'published' | 'drafted' = 'published') {
    const { members, distinctDays } = await manager.call('getRota', {
      query: { from: NEXT_MONDAY },
    });
    const digitOf = ({ blocks: [block] }) =>
      block
        ? CAFE_SHIFTS.findIndex(({ start, end }) => start === block.start && end === block.end) +
            1 || '?'
        : '.';
    return Object.fromEntries(
      members
        .filter(({ displayName }) => displayName in CAFE_WEEK)
        .map(({ displayName, days, drafts }) => [
          displayName,
          days
            .map((place, day) => (state === 'drafted' ? (drafts?.[day] ?? place) : place))
            .map((place) => digitOf(distinctDays[place]))
            .join(''),
        ]),
    );
  }

  return { manager, employee, ids, teams, jobs, publishThisWeek, nextWeek };
}
