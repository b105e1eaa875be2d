import { locationStart, punch } from './punches';
import { weekOfHours } from './working-hours';
import { openWorkplace } from './workplace';

/** A time in Istanbul on a day of March 2026, whose 2nd is a Monday. */
export const march = (day: number, time: string) =>
  new Date(`2026-03-${String(day).padStart(2, '0')}T${time}+03:00`).toISOString();

/** A workplace with weekdays from nine to five, whose employee earns 100 an hour, and ways for punches to go wrong in it. */
export async function openNineToFive(server) {
  const workplace = await openWorkplace(server);
  const { manager, employee, currentQr } = workplace;
  const from = '2026-03-01';
  await manager.call('setSchedule', { body: { from, days: weekOfHours() } });
  await manager.call('setRate', {
    params: { id: employee.memberId },
    body: { from, hourlyRate: '100' },
  });

  async function at(instant, act) {
    const now = server.clock.iso();
    server.clock.set(instant);
    return act().finally(() => server.clock.set(now));
  }
  const scan = async () => punch(server, { qrPayload: await currentQr() });

  return {
    ...workplace,
    at,
    start: (instant, person = employee, fields = {}) =>
      at(instant, () => person.call('startShift', locationStart(server, fields))),
    end: (instant, person = employee) =>
      at(instant, async () => person.call('endShift', await scan())),
    exit: (instant, person = employee, fields = {}) =>
      at(instant, () => person.call('exitZone', punch(server, fields))),
    /** Returns the punch that was refused. */
    endWithoutStart: (instant, person = employee) =>
      at(instant, async () => {
        const input = await scan();
        await person.refusal('endShift', input);
        return input.body;
      }),
    totalsOf: (person = employee) =>
      manager.call('getTimesheet', { query: { month: '2026-03', memberId: person.memberId } }),
  };
}
