import { createSmtpMailer } from '@attendance/server';
import { expect, it, onTestFinished } from 'vitest';
import { startSmtpMailbox } from '../../support/smtp-mailbox';
import { startTestServer } from '../../support/test-server';

it("keeps within a relay's three connections, greets with the sender's domain, and logs its codes", async () => {
  const greetings = new Set();
  const smtp = await startSmtpMailbox({
    maxClients: 3,
    onRcptTo({ address }, session, done) {
      greetings.add(session.hostNameAppearsAs);
      const full = Object.assign(new Error(`5.2.2 ${address} is full`), { responseCode: 552 });
      done(address.startsWith('full@') ? full : null);
    },
  });
  const mailer = createSmtpMailer({
    ...smtp.settings,
    from: '"Atölye @ work" <codes@example.org>',
  });
  const server = await startTestServer({ services: { mailer } });
  onTestFinished(() => server.close().then(smtp.close));
  const ask = async (email) =>
    (await server.nobody.send('requestCode', { body: { email } })).status;

  const addresses = Array.from({ length: 10 }, (_, index) => `person${index}@example.com`);
  expect(await Promise.all(addresses.map(ask))).toEqual(addresses.map(() => 204));
  expect(smtp.mailbox.sent).toHaveLength(10);
  expect([...greetings]).toEqual(['example.org']);

  expect(await ask('full@example.com')).toBe(503);
  const log = server.logLines.join();
  expect(log).toContain('"code":"EENVELOPE","smtpCode":552,"smtpStatus":"5.2.2"');
  expect(log).not.toContain('full@');
});
