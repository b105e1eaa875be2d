import { openWorkplace } from './workplace';

const partners = new WeakMap();

/** The colleague whom a workplace's employee asks to swap. */
export function partnerOf(workplace) {
  if (!partners.has(workplace.company)) partners.set(workplace.company, workplace.hire('Deniz'));
  return partners.get(workplace.company);
}

export const hours = (span, more = {}) => {
  const [start, end] = span.split('-').map((hour) => `${hour.padStart(2, '0')}:00`);
  return { start, end, ...more };
};

/**
 * A café with only a rota, and overtime after 40 hours a week. At the counter are Ayşe at 20 an hour,
 * Ben at 25, Cara at 15 and their supervisor Selim at 30. Kai is in the kitchen, at 10.
 */
export async function openCounter(server) {
  const workplace = await openWorkplace(server, { name: 'Bay Beans', currency: 'USD' });
  const { manager, employee: ayse, hire } = workplace;
  const from = '2026-03-01';
  await manager.call('setPayRules', {
    body: { from, weekStart: 1, rules: [{ kind: 'weekly', afterMinutes: 2400, mult: '1.5' }] },
  });
  const counter = await manager.call('createTeam', { body: { name: 'Counter' } });
  const kitchen = await manager.call('createTeam', { body: { name: 'Kitchen' } });
  const [ben, cara, selim, kai] = await Promise.all(['Ben', 'Cara', 'Selim', 'Kai'].map(hire));
  for (const [person, hourlyRate] of [
    [ayse, '20'],
    [ben, '25'],
    [cara, '15'],
    [selim, '30'],
    [kai, '10'],
  ] as const) {
    const params = { id: person.memberId };
    const role = person === selim && { role: 'supervisor' as const, supervises: [counter.id] };
    const teamId = (person === kai ? kitchen : counter).id;
    await manager.call('updateMember', { params, body: { teamId, ...role } });
    await manager.call('setRate', { params, body: { from, hourlyRate } });
  }

  return {
    ...workplace,
    ayse,
    ben,
    cara,
    selim,
    kai,
    counter,
    kitchen,
    /** Publishes a person's days. */
    async roster({ memberId: id }, dates, ...blocks) {
      for (const date of [dates].flat())
        await manager.call('changeDay', { params: { id, date }, body: { blocks } });
    },
    /** The params of a new open shift at the counter. */
    open: (date, block, more = {}) =>
      manager.call('createOpenShift', { body: { date, block, teamId: counter.id, ...more } }),
  };
}
