import { openPaidWorkplace } from './paid-workplace';

export const LAST_WEEK = { from: '2026-03-09', to: '2026-03-15' };

/** The paid workplace, on weekly pay periods with approvals. */
export async function openWeeklyWorkplace(server, settings = {}) {
  const workplace = await openPaidWorkplace(server);
  const { manager, employee, addShift } = workplace;
  const payCycle = { frequency: 'weekly', startsOn: LAST_WEEK.from };
  await manager.call('setPayPeriods', { body: { payCycle, approvals: 'optional', ...settings } });

  /** Nine to five on those days of March. */
  async function work(days = ['09', '10', '11', '12', '13'], person = employee) {
    const shifts = [];
    for (const day of days)
      shifts.push(await addShift(`03-${day}T09:00`, `03-${day}T17:00`, person));
    return shifts;
  }

  /** Someone with no account, who has been there from the start. */
  async function addPerson(displayName, wage: object = { hourlyRate: '100' }, details = {}) {
    const now = server.clock.iso();
    server.clock.set('2026-02-02T06:00:00Z');
    const { id: memberId } = await manager.call('addMember', { body: { displayName, ...details } });
    if (wage) await workplace.setRate(wage, { memberId });
    server.clock.set(now);
    return { memberId };
  }

  return {
    ...workplace,
    work,
    addPerson,
    moveEnd: ({ id }, time) =>
      manager.call('correctShift', {
        params: { id },
        body: { endAt: `2026-${time}+03:00`, reason: 'From paper' },
      }),
    approve: (people, days = LAST_WEEK) =>
      manager.call('approveTimesheets', {
        body: { ...days, people: people.map(({ memberId, digest }) => ({ memberId, digest })) },
      }),
    async rowOf({ memberId } = employee, query = LAST_WEEK) {
      const { items } = await manager.call('listTimesheets', { query });
      return items.find((row) => row.memberId === memberId);
    },
  };
}

export async function alertsOfKind(person, kind) {
  return (await person.call('listAlerts')).items.filter((alert) => alert.kind === kind);
}
