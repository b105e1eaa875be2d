import { MINUTE } from '@attendance/domain/calendar';
import { expect, it } from 'vitest';
import { march } from '../../support/mishaps';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { askForSunday, openFactory } from '../../support/teams';

const server = await serverForFile();
const namesIn = (texts) =>
  [...new Set<string>(texts.flatMap(({ body }) => body.match(/Ayşe|Can|Selim/g) ?? []))].sort();

/** Whom a person has been told about: the list and the pushes must agree. */
async function listenerFor(person) {
  const phone = await phoneOf(server, person);
  return async () => {
    const listed = namesIn((await person.call('listAlerts')).items);
    expect(namesIn(await phone.pushes())).toEqual(listed);
    return listed;
  };
}

it("sends a request to the person's supervisors, and to managers where there is none but themselves", async () => {
  const { manager, supervisor, accountant, employee, painter } = await openFactory(server);
  const listeners = await Promise.all([manager, supervisor, accountant].map(listenerFor));
  for (const person of [employee, painter, supervisor]) await askForSunday(person);
  const told = [];
  for (const listener of listeners) told.push(await listener());
  expect(told).toEqual([['Can', 'Selim'], ['Ayşe'], []]);
  expect(await supervisor.call('getUnreadCounts')).toMatchObject({ alerts: 1 });

  const toDecide = async (person) =>
    (await person.call('getReview')).items.map((item) => item.employee).sort();
  expect(await toDecide(supervisor)).toEqual(['Ayşe']);
  expect(await toDecide(manager)).toEqual(['Ayşe', 'Can', 'Selim']);
});

it('sends it to a manager who asks too, and hides it from a supervisor once the person has moved', async () => {
  const { manager, supervisor, employee, paint, change } = await openFactory(server);
  const toldOf = await listenerFor(manager);
  await manager.call('setAlertChoices', { body: { allTeams: true } });
  await askForSunday(employee);
  expect(await toldOf()).toEqual(['Ayşe']);

  await change(employee, { teamId: paint.id });
  expect((await supervisor.call('listAlerts')).items).toEqual([]);
});

it('splits the summary of who has not arrived in the same way', async () => {
  server.clock.set(march(17, '08:00'));
  const { manager, supervisor } = await openFactory(server);
  const phones = await Promise.all([manager, supervisor].map((person) => phoneOf(server, person)));
  server.clock.advance(81 * MINUTE);
  expect(namesIn(await phones[0].pushes())).toEqual(['Can', 'Selim']);
  expect(namesIn(await phones[1].pushes())).toEqual(['Ayşe']);
});

it('announces to one team and its supervisors, and to nobody else', async () => {
  const { manager, supervisor, employee, painter, assembly, paint, change } =
    await openFactory(server);
  await change(supervisor, { teamId: null });
  const people = [employee, supervisor, painter];
  const phones = await Promise.all(people.map((person) => phoneOf(server, person)));
  const { id } = await manager.call('publishAnnouncement', {
    body: { title: 'Gloves', body: 'Take a pair.', teamId: assembly.id },
  });

  for (const [index, count] of [1, 1, 0].entries()) {
    expect((await phones[index].pushes()).filter(({ title }) => title === 'Gloves')).toHaveLength(
      count,
    );
    expect((await people[index].call('listAnnouncements')).items).toHaveLength(count);
    expect(await people[index].call('getUnreadCounts')).toMatchObject({ announcements: count });
  }
  expect(await painter.refusal('markAnnouncementRead', { params: { id } })).toBe('not_found');
  const sentTo = async (team) =>
    (await manager.call('listAnnouncements', { query: { teamId: team.id } })).items;
  expect([await sentTo(assembly), await sentTo(paint)]).toMatchObject([[{ id }], []]);
});

it("lists another manager's announcement to a team as no news, for one who is in no team", async () => {
  const { manager, accountant, assembly } = await openFactory(server);
  await manager.call('updateMember', {
    params: { id: accountant.memberId },
    body: { role: 'manager', teamId: null },
  });
  await manager.call('publishAnnouncement', {
    body: { title: 'Gloves', body: 'Take a pair.', teamId: assembly.id },
  });
  expect((await accountant.call('listAnnouncements')).items).toMatchObject([{ unread: false }]);
});
