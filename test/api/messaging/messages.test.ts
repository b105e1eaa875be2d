import { describe, expect, it } from 'vitest';
import { phoneOf } from '../../support/pushes';
import { serverForFile } from '../../support/server-for-file';
import { openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile();
const titled = (title, body = 'The details') => ({ body: { title, body } });
const titlesIn = ({ items }) => items.map(({ title }) => title);

describe('announcements', () => {
  it('are unread for each person until that person reads them', async () => {
    const { manager, employee, hire } = await openWorkplace(server);
    const colleague = await hire('Can');
    const { id } = await manager.call('publishAnnouncement', titled('First'));
    await manager.call('publishAnnouncement', titled('Second'));

    const read = () => employee.call('markAnnouncementRead', { params: { id } });
    await Promise.all([read(), read(), colleague.call('markAllAnnouncementsRead')]);

    expect((await employee.call('listAnnouncements')).items).toMatchObject([
      { title: 'Second', unread: true, authorName: 'Meral Yılmaz', readCount: null },
      { title: 'First', unread: false },
    ]);
    expect((await manager.call('listAnnouncements')).items).toMatchObject([
      { unread: false, readCount: 1 },
      { unread: false, readCount: 2 },
    ]);
    expect(await employee.call('getUnreadCounts')).toMatchObject({ announcements: 1 });
    expect(await colleague.call('getUnreadCounts')).toMatchObject({ announcements: 0 });
  });

  it('are no news to someone who comes later', async () => {
    const { manager, employee, hire } = await openWorkplace(server);
    const set = (status) =>
      manager.call('updateMember', { params: { id: employee.memberId }, body: { status } });
    const listed = await signUp(server, 'Deniz');
    await manager.call('addMember', { body: { displayName: 'Deniz', email: listed.email } });
    await set('removed');
    await manager.call('publishAnnouncement', titled('Old'));
    server.clock.advance(1);
    await set('active');
    await listed.call('joinCompany', { body: await manager.call('getInvite') });
    const joiner = await hire('Can');
    await manager.call('publishAnnouncement', titled('New'));

    for (const person of [employee, listed, joiner]) {
      expect((await person.call('listAnnouncements')).items).toMatchObject([
        { title: 'New', unread: true },
        { title: 'Old', unread: false },
      ]);
      expect(await person.call('getUnreadCounts')).toMatchObject({ announcements: 1 });
    }
  });

  it("are pushed, shortened, to the company's other members", async () => {
    const [{ manager, employee }, rival] = [
      await openWorkplace(server),
      await openWorkplace(server),
    ];
    const [author, reader, stranger] = await Promise.all(
      [manager, employee, rival.employee].map((person) => phoneOf(server, person)),
    );
    await manager.call('publishAnnouncement', titled('Bayram', '🎉'.repeat(2000)));
    expect(await reader.pushes()).toMatchObject([
      { title: 'Bayram', body: `${'🎉'.repeat(240)}…` },
    ]);
    expect([await author.pushes(), await stranger.pushes()]).toEqual([[], []]);
  });

  it('are neither listed nor pushed once taken down', async () => {
    const { manager, employee } = await openWorkplace(server);
    const phone = await phoneOf(server, employee);
    const { id } = await manager.call('publishAnnouncement', titled('A mistake'));
    await manager.call('deleteAnnouncement', { params: { id } });
    expect(titlesIn(await employee.call('listAnnouncements'))).toEqual([]);
    expect(await phone.pushes()).toEqual([]);
  });
});

describe('issues', () => {
  it('are seen by their author and the managers, who can filter them', async () => {
    const { manager, employee, hire } = await openWorkplace(server);
    const { id, status } = await employee.call('reportIssue', titled('Heater'));
    await (await hire('Can')).call('reportIssue', titled('Locker'));
    expect(status).toBe('open');
    await manager.call('setIssueStatus', { params: { id }, body: { status: 'in_progress' } });

    expect((await employee.call('listIssues')).items).toMatchObject([
      { title: 'Heater', status: 'in_progress' },
    ]);
    expect(titlesIn(await manager.call('listIssues'))).toEqual(['Locker', 'Heater']);
    expect(titlesIn(await manager.call('listIssues', { query: { status: 'open' } }))).toEqual([
      'Locker',
    ]);
    expect(await manager.call('getUnreadCounts')).toMatchObject({ issues: 1 });
    expect(await employee.call('getUnreadCounts')).toMatchObject({ issues: 0 });
  });

  it('are pushed to the managers, and each real change of status to the author', async () => {
    const { manager, employee } = await openWorkplace(server);
    const [managersPhone, authorsPhone] = [
      await phoneOf(server, manager),
      await phoneOf(server, employee),
    ];
    const { id } = await employee.call('reportIssue', titled('Heater'));
    const resolve = () =>
      manager.call('setIssueStatus', { params: { id }, body: { status: 'resolved' } });
    await Promise.all([resolve(), resolve()]);

    expect(await managersPhone.pushes()).toMatchObject([
      { title: 'Ayşe reported an issue', body: 'Heater' },
    ]);
    expect(await authorsPhone.pushes()).toMatchObject([
      { title: 'Your issue was resolved', body: 'Heater' },
    ]);
    expect((await employee.call('listAlerts')).items).toMatchObject([
      { kind: 'issue_updated', body: 'Your issue was resolved: Heater', unread: true },
    ]);
    expect((await manager.call('listAlerts')).items).toEqual([]);
  });

  it('have a title of 1 to 80 characters and a body of 1 to 1,000', async () => {
    const { employee } = await openWorkplace(server);
    const wrongFields = async (input) =>
      (await employee.problem('reportIssue', input)).errors.map(({ field }) => field);
    expect(await wrongFields(titled('  ', '\n'))).toEqual(['title', 'body']);
    expect(await wrongFields(titled('ş'.repeat(81), 'ğ'.repeat(1001)))).toEqual(['title', 'body']);
    const longest = titled('ş'.repeat(80), 'ğ'.repeat(1000));
    expect(await employee.call('reportIssue', longest)).toMatchObject(longest.body);
  });
});

it.each([
  ['publishAnnouncement', 'listAnnouncements'],
  ['reportIssue', 'listIssues'],
])('pages what %s made', async (make, list) => {
  const { manager } = await openWorkplace(server);
  for (let number = 1; number <= 51; number++) await manager.call(make, titled(`No. ${number}`));
  const first = await manager.call(list);
  expect([first.items.length, first.items[0].title]).toEqual([50, 'No. 51']);
  expect(await manager.call(list, { query: { cursor: first.nextCursor } })).toMatchObject({
    items: [{ title: 'No. 1' }],
    nextCursor: null,
  });
});
