import { openNineToFive } from './mishaps';

/**
 * The nine-to-five workplace with two teams. Ayşe is in Assembly, which Selim supervises from within.
 * Can is in Paint, which has no supervisor. Nur is the accountant.
 */
export async function openFactory(server) {
  const workplace = await openNineToFive(server);
  const { manager, employee, hire } = workplace;
  const change = ({ memberId: id }, body) => manager.call('updateMember', { params: { id }, body });
  const assembly = await manager.call('createTeam', { body: { name: 'Assembly' } });
  const paint = await manager.call('createTeam', { body: { name: 'Paint' } });
  const [supervisor, painter, accountant] = await Promise.all(
    ['Selim', 'Can', 'Nur'].map((name) => hire(name)),
  );
  await change(employee, { teamId: assembly.id });
  await change(painter, { teamId: paint.id });
  await change(supervisor, { teamId: assembly.id, role: 'supervisor', supervises: [assembly.id] });
  await change(accountant, { role: 'accountant' });
  return { ...workplace, assembly, paint, supervisor, painter, accountant, change };
}

export const askForSunday = (person, day = '15') =>
  person.call('createRequest', {
    body: {
      kind: 'missing_shift',
      startAt: `2026-03-${day}T10:00:00+03:00`,
      endAt: `2026-03-${day}T12:00:00+03:00`,
      reason: 'Stocktake',
    },
  });
