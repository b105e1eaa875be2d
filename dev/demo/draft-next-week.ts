import { addDays, weekOf } from '@attendance/domain/calendar';
import { timesOf } from '@attendance/domain/schedules';
import type { DemoCalendar } from './calendar';
import type { DemoCast } from './set-up-company';
import { DEMO_STAFF } from './staff';

const LUNCH = { breakStart: '12:00', breakEnd: '12:30' };
const SHIFTS = {
  E: { name: 'Early', start: '06:00', end: '14:00' },
  D: { name: 'Day', start: '09:00', end: '17:30', ...LUNCH },
  L: { name: 'Late', start: '14:00', end: '22:00' },
  S: { name: 'Short', start: '09:00', end: '13:00' },
};

/** From Monday, for the first of the staff: a dot keeps the usual hours. The second has too short a rest. */
const WEEKS = ['EEE..-', '..LE.-', '...LLS', 'EE..-S', '.-DDD-', 'LLL..-'];

/** A week that is being built: drafts over the usual hours, a warning, an open shift and a day that cannot be worked. */
export async function draftNextWeek(
  { manager, member }: DemoCast,
  { today }: DemoCalendar,
): Promise<void> {
  const monday = addDays(weekOf(today, 1).from, 7);
  const { items: zones } = await manager.call('listZones');
  await manager.call('setNamedShifts', { body: { items: Object.values(SHIFTS) } });
  await manager.call('setWorkLimits', { body: { minRestMinutes: 11 * 60 } });

  const days = DEMO_STAFF.flatMap((person, row) =>
    (WEEKS[row] ?? '').split('').flatMap((letter, day) => {
      if (letter === '.') return [];
      const zoneId = zones.find(({ name }) => name === person.zone.name)?.id;
      const blocks = Object.entries(SHIFTS).flatMap(([key, shift]) =>
        key === letter ? { ...timesOf(shift), zoneId } : [],
      );
      return { memberId: member(person).id, date: addDays(monday, day), blocks };
    }),
  );
  await manager.call('saveRotaDraft', { body: { days } });
  await manager.call('createOpenShift', {
    body: {
      date: addDays(monday, 5),
      block: { start: '10:00', end: '14:00', zoneId: zones[0]?.id },
    },
  });
  await manager.call('addUnavailability', {
    body: { memberId: days[0]?.memberId, weekdays: [0], note: 'Class' },
  });
}
