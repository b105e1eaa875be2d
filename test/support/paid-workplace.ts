import { weekOfHours } from './working-hours';
import { openWorkplace } from './workplace';

/** `MM-DDTHH:mm` in Istanbul, in 2026. */
export const inIstanbul = (time: string) => `2026-${time}:00+03:00`;

/** Atölye since 2 February, where Ayşe works nine to five on weekdays for 100 an hour. */
export async function openPaidWorkplace(server, { days = weekOfHours(), hourlyRate = '100' } = {}) {
  const now = server.clock.iso();
  server.clock.set(inIstanbul('02-02T08:00'));
  const workplace = await openWorkplace(server);
  const { manager, employee } = workplace;
  const setRate = (body, { memberId } = employee) =>
    manager.call('setRate', { params: { id: memberId }, body });
  if (days) await manager.call('setSchedule', { body: { days } });
  if (hourlyRate) await setRate({ hourlyRate });
  server.clock.set(now);

  const shiftInput = (start, end, { memberId } = employee) => ({
    body: { memberId, startAt: inIstanbul(start), endAt: inIstanbul(end), reason: 'From paper' },
  });
  return {
    ...workplace,
    setRate,
    shiftInput,
    addShift: (...shift) => manager.call('addShift', shiftInput(...shift)),
    lock: (through) => manager.call('setLock', { body: { through } }),
    report: (month) => manager.call('getReport', { query: { month } }),
  };
}
