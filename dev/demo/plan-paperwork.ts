import {
  addDays,
  HOUR,
  MINUTE,
  monthOf,
  toIso,
  weekOf,
  type Instant,
} from '@attendance/domain/calendar';
import type { DemoCalendar } from './calendar';
import type { DemoCast } from './set-up-company';
import { DEMO_EMPLOYEE } from './staff';

export interface DemoEvent {
  at: Instant;
  happen(): Promise<unknown>;
}

/** All that people do besides punching: requests, messages, and the payroll's lock. */
export function planPaperwork(
  cast: DemoCast,
  { wallClock, today, now }: DemoCalendar,
): DemoEvent[] {
  const { manager, door } = cast;
  const employee = cast.member(DEMO_EMPLOYEE).device;
  const daysAgo = (days: number, time: string): Instant =>
    wallClock.instantOf(addDays(today, -days), time);
  const announce = (title: string, body: string) => () =>
    manager.call('publishAnnouncement', { body: { title, body } });
  const report = (title: string, body: string) =>
    employee.call('reportIssue', { body: { title, body } });

  async function addMissingSunday(): Promise<void> {
    const sunday = weekOf(addDays(today, -7), 0).from;
    const { id } = await employee.call('createRequest', {
      body: {
        kind: 'missing_shift',
        startAt: toIso(wallClock.instantOf(sunday, '10:00')),
        endAt: toIso(wallClock.instantOf(sunday, '12:30')),
        reason: 'I came in for the timber delivery, and my phone was dead.',
      },
    });
    await manager.call('approveRequest', { params: { id }, body: {} });
  }

  async function askForEarlierStart(): Promise<void> {
    const query = { from: addDays(today, -6), to: today };
    const shift = (await employee.call('listShifts', { query })).items.at(0);
    if (!shift) return;
    await employee.call('createRequest', {
      body: {
        kind: 'correction',
        shiftId: shift.id,
        startAt: toIso(Date.parse(shift.startAt) - 40 * MINUTE),
        reason: 'I unloaded the van before I clocked in.',
      },
    });
  }

  async function resolveAnIssue(): Promise<void> {
    const { id } = await report('The pallet truck leaks oil', 'It is the red one, by the ramp.');
    await manager.call('setIssueStatus', { params: { id }, body: { status: 'resolved' } });
  }

  async function readAlerts(): Promise<void> {
    for (const reader of [manager, employee]) {
      const [newest] = (await reader.call('listAlerts')).items;
      if (newest) await reader.call('markAlertsRead', { params: { id: newest.id } });
    }
  }

  // Far enough back that neither the forgotten scan nor a request falls in it.
  const through = addDays(`${monthOf(addDays(today, -14))}-01`, -1);

  return [
    {
      at: daysAgo(12, '10:15'),
      happen: announce(
        'New gloves have arrived',
        'Take a pair from the office, and hand in your old ones.',
      ),
    },
    { at: daysAgo(10, '16:20'), happen: () => manager.call('setLock', { body: { through } }) },
    { at: daysAgo(8, '11:40'), happen: resolveAnIssue },
    { at: daysAgo(6, '12:10'), happen: addMissingSunday },
    { at: daysAgo(6, '12:15'), happen: readAlerts },
    { at: daysAgo(1, '19:30'), happen: askForEarlierStart },
    {
      at: daysAgo(1, '19:35'),
      happen: () =>
        report('The light at the depot gate is out', 'It is hard to scan the code after dark.'),
    },
    {
      at: now - 2 * HOUR,
      happen: announce(
        'Stocktake on Saturday',
        'We count the depot from 09:00 to 13:00. Tell me if you can come: it is paid at the weekend rate.',
      ),
    },
    { at: now, happen: () => door.call('checkInDisplay', { body: {} }) },
  ];
}
