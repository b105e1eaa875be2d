import { expect, it, onTestFinished, vi } from 'vitest';
import { openWorkplace, signUp } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';
import { signIn } from './driver';

const stage = await stageForFile();

it('explains each mistake on the way in, in the language of the device', async () => {
  const app = await stage.freshInstall({ locale: 'tr-TR' });
  await app.type('E-posta', 'ayse');
  await app.tap('Kod gönder');
  await app.see('ad@ornek.com gibi bir adres girin.');
  await app.expectAccessible();

  await app.type('E-posta', ' ISIK@Example.com ');
  await app.tap('Kod gönder');
  await app.see('E-postanıza bakın');
  const code = stage.server.mailbox.latestCodeFor('isik@example.com');
  await app.type('Kod', code === '000000' ? '111111' : '000000');
  await app.tap('Devam et');
  await app.see(/^Kod yanlış/);
  await app.expectAccessible();

  await app.type('Kod', `${code.slice(0, 3)} ${code.slice(3)}`);
  await app.tap('Devam et');
  await app.type('Adınız ve soyadınız', 'Ayşe Işık');
  await app.tap('Hesap oluştur');
  await app.see('Hoş geldiniz, Ayşe Işık');
  await app.expectAccessible();

  await app.tap('Davet koduyla katıl');
  await app.type('Davet kodu', 'AAA AAA');
  await app.tap('Katıl');
  await app.see(/^Davet kodu yanlış/);
  await app.expectAccessible();

  await app.page.goBack();
  await app.tap('Şirket oluştur');
  await app.see('Şirket adı');
  await app.page.reload();
  await app.type('Şirket adı', 'Atölye');
  await app.tap('Şirket oluştur');
  await app.see('Bu alanı doldurun.');
  await app.tap(/^Para birimi/);
  await app.see('AED');
  await app.expectAccessible();
});

it('asks a stranger for an invite code where sign-up is closed, and joins with it', async () => {
  const { manager } = await openWorkplace(stage.server);
  stage.server.services.isInviteOnly = true;
  onTestFinished(() => void (stage.server.services.isInviteOnly = false));

  const app = await stage.freshInstall();
  await signIn(app, stage.server, 'ece@example.com');
  await app.see('Sign-up is by invitation');
  await app.type('Invite code', 'AAA AAA');
  await app.type('Your name', 'Ece');
  await app.tap('Create account');
  await app.see(/^That invite code is wrong/);
  await app.expectAccessible();

  await app.type('Invite code', (await manager.call('getInvite')).code);
  await app.tap('Create account');
  await app.see('Month');
});

it('asks for HTTPS where the browser would withhold what a punch needs', async () => {
  const app = await stage.freshInstall();
  await app.page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await app.page.reload();
  await app.see(/^This app needs an https/);
});

it('has a field for the code while the mail server is slow, and after a reload', async () => {
  const { mailbox } = stage.server;
  const { email } = await signUp(stage.server, 'Ayşe');
  const deliver = mailbox.send.bind(mailbox);
  let timeOut;
  onTestFinished(() => timeOut?.());
  vi.spyOn(mailbox, 'send').mockImplementationOnce((mail) =>
    deliver(mail).then(
      () => new Promise((_, reject) => (timeOut = () => reject(new Error('Timeout')))),
    ),
  );

  const app = await stage.freshInstall();
  await app.type('E-mail', email);
  await app.tap('Send code');
  await app.see('The mail is taking a while');
  await app.expectAccessible();
  timeOut();
  await app.see('The code may not have been sent');

  await app.page.reload();
  await app.type('Code', mailbox.latestCodeFor(email));
  await app.tap('Continue');
  await app.see('Welcome, Ayşe');
});

it("lets the owner in after others used up the address's codes, and keeps her language", async () => {
  const { mailbox, nobody } = stage.server;
  const owner = await signUp(stage.server, 'Ayşe');
  const { email } = owner;
  await owner.call('updateMe', { body: { language: 'tr' } });
  for (let tried = 0; tried < 20; tried++)
    await nobody.send('verifyCode', { body: { email, code: '000000' } });
  for (let sent = 0; sent < 5; sent++) await nobody.send('requestCode', { body: { email } });

  const app = await stage.freshInstall();
  await app.type('E-mail', email);
  await app.tap('Send code');
  await app.see('No new code was sent');
  await app.type('Code', mailbox.latestCodeFor(email));
  await app.tap('Continue');
  await app.see('Hoş geldiniz, Ayşe');
  expect(await owner.call('getMe')).toMatchObject({ language: 'tr' });
});
