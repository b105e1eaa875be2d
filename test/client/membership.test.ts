import { expect, it, onTestFinished } from 'vitest';
import { isCorrectable } from '../../app/src/client';
import { refreshWork } from '../../app/src/client/work';
import { serverForFile } from '../support/server-for-file';
import { metresFromDepo, openWorkplace } from '../support/workplace';
import { StandInPhone } from './stand-in-phone';

const server = await serverForFile();

async function phoneOf({ userId, token }) {
  const phone = new StandInPhone(fetch, server.clock.now, server.url);
  onTestFinished(() => phone.online.set(false));
  phone.position = metresFromDepo(20);
  await phone.launch();
  await phone.signIn(userId, token);
  return phone;
}

const change = ({ manager, employee }, body) =>
  manager.call('updateMember', { params: { id: employee.memberId }, body });

/** The next company has a zone in the same place, so it would accept the same start. */
async function moveOn(workplace) {
  const next = await openWorkplace(server, { name: 'Fırın', currency: 'EUR' });
  await change(workplace, { status: 'removed' });
  await workplace.employee.call('joinCompany', { body: await next.manager.call('getInvite') });
}

async function reconnect(phone) {
  phone.online.set(true);
  await phone.client.sender.flush();
  await refreshWork(phone.client.api);
}

it.each(['this version', 'format 1'])(
  'shows a start that %s saved in one company, and never counts it in the next',
  async (version) => {
    const workplace = await openWorkplace(server);
    const phone = await phoneOf(workplace.employee);
    phone.online.set(false);
    const { saved } = await phone.client.punch.start();
    const key = `queue:v1:${workplace.employee.userId}`;
    if (version === 'format 1')
      phone.disk.set(key, JSON.stringify({ waiting: [saved], refused: [] }));
    await moveOn(workplace);
    await phone.launch();
    await reconnect(phone);

    expect((await workplace.employee.call('getToday')).shifts).toEqual([]);
    expect(phone.client.queue.get()).toMatchObject({
      waiting: [],
      refused: [],
      leftBehind: [{ id: saved.id, company: { name: 'Atölye' } }],
    });
    expect(phone.disk.get(key)).not.toContain('"lat"');
  },
);

it('gives a refused punch back to someone who is restored', async () => {
  const workplace = await openWorkplace(server);
  const phone = await phoneOf(workplace.employee);
  await change(workplace, { status: 'removed' });
  const { saved } = await phone.client.punch.start();
  await reconnect(phone);
  expect(phone.client.queue.get()).toMatchObject({ refused: [], leftBehind: [{ id: saved.id }] });

  await change(workplace, { status: 'active' });
  await reconnect(phone);
  expect(phone.client.queue.get()).toMatchObject({ refused: [{ id: saved.id }], leftBehind: [] });

  const [refusal] = phone.client.queue.get().refused;
  expect(isCorrectable(refusal)).toBe(true);
  await phone.client.refusals.askForCorrection(refusal);
  await phone.client.sender.flush();
  expect((await workplace.manager.call('getReview')).items).toContainEqual(
    expect.objectContaining({ request: expect.objectContaining({ kind: 'refused_punch' }) }),
  );
});

it('counts a start that waited through a promotion', async () => {
  const workplace = await openWorkplace(server);
  const phone = await phoneOf(workplace.employee);
  phone.online.set(false);
  await phone.client.punch.start();
  await change(workplace, { role: 'manager' });
  await reconnect(phone);
  expect((await workplace.employee.call('getToday')).shifts).toHaveLength(1);
});

it('carries a withdrawal of consent into the next company', async () => {
  const workplace = await openWorkplace(server);
  const phone = await phoneOf(workplace.employee);
  phone.online.set(false);
  await phone.client.setConsent(false);
  await moveOn(workplace);
  await reconnect(phone);
  expect(await workplace.employee.call('getMe')).toMatchObject({ locationConsent: false });
});

it.each([
  ['company', moveOn],
  ['role', (workplace) => change(workplace, { role: 'employee' })],
])('erases cached screens on a change of %s, and only then', async (_, happen) => {
  const workplace = await openWorkplace(server);
  await change(workplace, { role: 'manager' });
  const phone = await phoneOf(workplace.employee);
  const stored = () => [...phone.disk.values()].join();
  await phone.client.api.refresh('listMembers');
  await phone.launch();
  await reconnect(phone);
  expect(stored()).toContain(workplace.manager.email);

  const team = phone.client.api.cached('listMembers');
  await happen(workplace);
  await reconnect(phone);
  expect(team.get()).toBeNull();
  expect(stored()).not.toContain(workplace.manager.email);
  await expect.poll(() => phone.client.work.get().today?.zones).toHaveLength(1);
});
