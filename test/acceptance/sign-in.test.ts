import { it } from 'vitest';
import { stageForFile } from './browser/stage-for-file';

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

it('asks for HTTPS where the browser would withhold what a punch needs', async () => {
  const app = await stage.freshInstall();
  await app.page.addInitScript(() =>
    Object.defineProperty(window, 'isSecureContext', { value: false }),
  );
  await app.page.reload();
  await app.see(/^This app needs an https/);
});
