import { DAY, MINUTE } from '@attendance/domain/calendar';
import { expect, it, onTestFinished } from 'vitest';
import { ApiCaller } from '../../../dev/api-caller';
import { serverForFile } from '../../support/server-for-file';
import { startTestServer } from '../../support/test-server';
import { openWorkplace } from '../../support/workplace';

const open = await serverForFile({ signsUpByMail: true });
const { mailbox, clock, databaseUrl } = open;
const { manager, employee } = await openWorkplace(open);

async function serverWith(services) {
  const server = await startTestServer({ databaseUrl, clock, mailbox, services });
  onTestFinished(() => server.close());
  return server;
}

it('closes sign-up to all but added addresses, holders of an invite code, and founders', async () => {
  const { nobody, url } = await serverWith({ isInviteOnly: true, founders: ['owner@example.com'] });
  const company = { body: { name: 'Own', timeZone: 'Europe/Istanbul', currency: 'TRY' } };
  await nobody.signIn(mailbox, employee.email);
  await (await nobody.signIn(mailbox, 'owner@example.com', 'Owner')).call('createCompany', company);
  await manager.call('addMember', { body: { displayName: 'Can', email: 'added@example.com' } });
  await nobody.signIn(mailbox, 'added@example.com', 'Can');

  const { code: invite } = await manager.call('getInvite');
  async function signingUp(email) {
    await nobody.call('requestCode', { body: { email } });
    const body = { email, code: mailbox.latestCodeFor(email), displayName: 'Ece' };
    return (inviteCode) => ({ body: { ...body, inviteCode } });
  }
  const ece = await signingUp('ece@example.com');
  expect(await nobody.refusal('verifyCode', ece())).toBe('invite_needed');
  expect(await nobody.refusal('verifyCode', ece('AAAAAA'))).toBe('invite_invalid');
  const { token } = await nobody.call('verifyCode', ece(` ${invite.toLowerCase()} `));
  expect(await new ApiCaller(url, token).refusal('createCompany', company)).toBe('not_a_founder');

  const guesser = await signingUp('guesser@example.com');
  for (let tries = 0; tries < 10; tries++) await nobody.send('verifyCode', guesser('AAAAAA'));
  expect(await nobody.refusal('verifyCode', guesser(invite))).toBe('rate_limited');
});

it("keeps the day's mail for members, and answers a stranger as it answers them", async () => {
  clock.advance(2 * DAY);
  const { nobody } = await serverWith({ newcomerCodesADay: 4 });
  async function mailsTo(...addresses) {
    const before = mailbox.sent.length;
    await Promise.all(addresses.map((email) => nobody.call('requestCode', { body: { email } })));
    return mailbox.sent.length - before;
  }
  const many = (name) => [1, 2, 3, 4, 5, 6].map((number) => `${name}${number}@example.com`);

  for (const email of many('honest')) await nobody.signIn(mailbox, email, 'Honest');
  expect(await mailsTo(...many('stranger'))).toBe(3);
  // A new employee who kept asking is refused as a member would be, until a manager adds them.
  const eager = { body: { email: 'hired1@example.com' } };
  for (let asked = 0; asked < 11; asked++) await nobody.send('requestCode', eager);
  expect(await nobody.refusal('requestCode', eager)).toBe('rate_limited');
  for (const email of many('hired'))
    await manager.call('addMember', { body: { displayName: email, email } });
  await nobody.signIn(mailbox, eager.body.email, 'Eager');
  expect(await mailsTo(...many('hired').slice(1))).toBe(1);
  expect(await mailsTo(employee.email, ...many('honest'))).toBe(7);
  clock.advance(DAY);
  expect(await mailsTo('tomorrow@example.com')).toBe(1);
});

it("mails a member's address 11 times a day at most for a stranger, and the last code lasts", async () => {
  clock.advance(5 * DAY);
  const { email } = manager;
  const before = mailbox.sent.length;
  for (let asked = 0; asked < 40; asked++) {
    await open.nobody.send('requestCode', { body: { email } });
    clock.advance(30 * MINUTE);
  }
  expect(mailbox.sent.length - before).toBe(11);
  expect(mailbox.sent.at(-1).text).toMatch(/ \d{12}\n\nIt works once, for 24 hours/);
  await open.nobody.call('verifyCode', { body: { email, code: mailbox.latestCodeFor(email) } });
});
