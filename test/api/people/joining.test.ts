import { describe, expect, it } from 'vitest';
import { serverForFile } from '../../support/server-for-file';
import { addShiftOn, newAddress } from '../../support/staff';
import { openWorkplace, signUp } from '../../support/workplace';

const server = await serverForFile();
const memberIdOf = async (person) => (await person.call('getMe')).membership?.id;

describe('the invite code', () => {
  it('is taken in any case and with spaces, by someone in no company', async () => {
    const { manager, company } = await openWorkplace(server);
    const { code } = await manager.call('getInvite');
    expect(code).toMatch(/^[^\W0O1IL5S2Z8Ba-z]{6}$/);
    const can = await signUp(server, 'Can');
    await can.call('joinCompany', {
      body: { code: ` ${code.slice(0, 3).toLowerCase()} ${code.slice(3)}` },
    });
    expect(await can.call('getMe')).toMatchObject({
      membership: { role: 'employee' },
      company: { id: company.id },
    });
    expect(await can.refusal('joinCompany', { body: { code } })).toBe('already_member');
  });

  it('stops working when it is replaced, and after seven days', async () => {
    const { manager } = await openWorkplace(server);
    const can = await signUp(server, 'Can');
    const first = await manager.call('getInvite');
    const second = await manager.call('renewInvite');
    expect(await can.refusal('joinCompany', { body: first })).toBe('invite_invalid');

    server.clock.set('2026-03-24T06:00:00Z');
    expect(await can.refusal('joinCompany', { body: second })).toBe('invite_invalid');
    await can.call('joinCompany', { body: await manager.call('getInvite') });
  });

  it('allows an account ten wrong tries a day', async () => {
    const { manager } = await openWorkplace(server);
    const [can, body] = [await signUp(server, 'Can'), await manager.call('getInvite')];
    for (let tries = 0; tries < 10; tries++)
      expect(await can.refusal('joinCompany', { body: { code: 'OOOOOO' } })).toBe('invite_invalid');
    expect(await can.refusal('joinCompany', { body })).toBe('rate_limited');
    server.clock.set('2026-03-18T06:00:00Z');
    await can.call('joinCompany', { body });
  });

  it('gives one membership to someone who joins two companies at once', async () => {
    const workplaces = [await openWorkplace(server), await openWorkplace(server)];
    const invites = await Promise.all(workplaces.map(({ manager }) => manager.call('getInvite')));
    const can = await signUp(server, 'Can');
    const replies = await Promise.all(invites.map((body) => can.send('joinCompany', { body })));
    expect(replies.map(({ status }) => status).sort((a, b) => a - b)).toEqual([200, 422]);
  });
});

async function listedPerson(email = newAddress()) {
  const { manager } = await openWorkplace(server);
  const { id } = await manager.call('addMember', { body: { displayName: 'Hasan Usta', email } });
  const invite = { body: await manager.call('getInvite') };
  return {
    manager,
    invite,
    id,
    row: { params: { id } },
    hasan: await signUp(server, 'hasan', email),
  };
}

describe('a row added under an address', () => {
  it('is offered to that very address and no other', async () => {
    const domain = newAddress();
    const { id, row, hasan, invite } = await listedPerson(`usta.${domain}`);
    const lookAlike = await signUp(server, 'Hasan Usta', `uşta.${domain}`);
    expect((await lookAlike.call('listOffers')).items).toEqual([]);
    expect(await lookAlike.refusal('acceptOffer', row)).toBe('not_found');
    expect((await lookAlike.call('joinCompany', invite)).memberId).not.toBe(id);

    expect((await hasan.call('listOffers')).items).toEqual([
      { id, companyName: 'Atölye', displayName: 'Hasan Usta', awaitsManager: false },
    ]);
    expect(await memberIdOf(hasan)).toBeUndefined();
    await hasan.call('acceptOffer', row);
    expect(await memberIdOf(hasan)).toBe(id);
  });

  it('is taken over by joining with the code', async () => {
    const { manager, id, hasan, invite } = await listedPerson();
    expect(await hasan.call('joinCompany', invite)).toEqual({ memberId: id });
    expect((await manager.call('listMembers')).items).toHaveLength(3);
  });

  it.each(['acceptOffer', 'joinCompany'])(
    'waits for a manager after %s once it has shifts',
    async (route) => {
      const { manager, id, row, hasan, invite } = await listedPerson();
      await addShiftOn(manager, id, '2026-03-16');
      expect(await manager.refusal('confirmTakeover', row)).toBe('not_claimed');

      expect(await hasan.call(route, route === 'acceptOffer' ? row : invite)).toEqual({
        memberId: null,
      });
      const march = { query: { month: '2026-03' } };
      expect(await hasan.refusal('getTimesheet', march)).toBe('forbidden');
      expect((await hasan.call('listOffers')).items).toMatchObject([{ awaitsManager: true }]);
      expect((await manager.call('getMember', row)).account).toBe('claimed');

      expect((await manager.call('confirmTakeover', row)).account).toBe('joined');
      expect((await hasan.call('getTimesheet', march)).workedMinutes).toBe(240);
    },
  );

  it('loses its claim when the manager corrects the address', async () => {
    const { manager, id, row, hasan } = await listedPerson();
    await addShiftOn(manager, id, '2026-03-16');
    await hasan.call('acceptOffer', row);
    const { email } = await signUp(server, 'The real Hasan');
    await manager.call('updateMember', { ...row, body: { email } });
    expect(await manager.refusal('confirmTakeover', row)).toBe('not_claimed');
    expect((await hasan.call('listOffers')).items).toEqual([]);
  });

  it('loses the address when its owner declines', async () => {
    const { manager, row, hasan } = await listedPerson();
    await hasan.call('declineOffer', row);
    expect(await manager.call('getMember', row)).toMatchObject({ email: null, status: 'active' });
  });

  it('keeps its owner out once it is removed', async () => {
    const { manager, row, hasan } = await listedPerson();
    await manager.call('updateMember', { ...row, body: { status: 'removed' } });
    expect(await hasan.refusal('acceptOffer', row)).toBe('not_found');
    expect(await hasan.refusal('joinCompany', { body: await manager.call('getInvite') })).toBe(
      'invite_invalid',
    );
  });
});
