import { expect, it } from 'vitest';
import { openWorkplace } from '../support/workplace';
import { stageForFile } from './browser/stage-for-file';
import { signIn } from './driver';

const stage = await stageForFile();
const dataIn = ({ bytes }) => JSON.parse(Buffer.from(bytes).toString());

it('renames, downloads the data, changes language and leaves the company', async () => {
  const { employee } = await openWorkplace(stage.server);
  const app = await stage.as(employee);
  await app.tap('Settings');
  await app.tap(employee.email);
  await app.type('Your name', 'Ayşe Işık');
  await app.expectAccessible();
  await app.tap('Save');
  await app.see('Ayşe Işık');
  await app.expectAccessible();
  expect(dataIn(await app.takeFile('Download my data')).account.users).toMatchObject([
    { displayName: 'Ayşe Işık' },
  ]);

  await app.tap('Türkçe');
  await app.tap('Şirketten ayrıl');
  expect(await app.page.getAttribute('html', 'lang')).toBe('tr');
  await app.see('Vazgeç');
  await app.tap('Şirketten ayrıl');
  await app.dontSee('Şirket');
  await app.tap('Gizlilik');
  await app.see('Konumunuz hiçbir zaman saklanmaz');
  await app.expectAccessible();
  expect(await employee.call('getMe')).toMatchObject({ language: 'tr', membership: null });
});

it('signs out offline after a warning, and ends the session once back online', async () => {
  const { employee } = await openWorkplace(stage.server);
  const sessionCount = async () =>
    dataIn(await employee.call('downloadMyData')).account.sessions.length;
  // With no service worker, the sign-in screen opens offline only if this page has shown it.
  const app = await stage.freshInstall();
  await signIn(app, stage.server, employee.email);
  await app.tap('Settings');
  await app.see('Sign out');
  await app.setOffline(true);
  await app.page.getByRole('switch').click();
  await app.page.getByRole('switch', { checked: false }).waitFor();
  await app.tap('Sign out');
  await app.see('1 punch or change has not been sent');
  await app.tap('Sign out');
  await app.see('Send code');

  expect(await sessionCount()).toBe(2);
  await app.refetch('/auth/sign-out');
  await expect.poll(sessionCount, { timeout: 20_000 }).toBe(1);
});

it("takes a sole manager from the store's link through deleting the company and the account", async () => {
  const { manager } = await openWorkplace(stage.server);
  const app = await stage.freshInstall();
  async function deleteAccount() {
    await app.tap('Delete account');
    await app.tap('Delete for good');
  }
  await app.open('/delete-account');
  await app.tap('Sign in to delete your account');
  await signIn(app, stage.server, manager.email);
  await deleteAccount();
  await app.see(/^A company needs a manager/);
  await app.expectAccessible();

  await app.open('/settings');
  await app.tap('Atölye');
  await app.type('Company name', 'Kapanış');
  await app.expectAccessible();
  await app.tap('Save');
  await app.tap('Delete company');
  await app.type('Type "Kapanış" to confirm', 'kapanis');
  await app.expectAccessible();
  await app.tap('Close and delete');
  await app.see('Welcome, Meral Yılmaz');

  await app.open('/delete-account');
  await deleteAccount();
  await app.see('Send code');
  expect(await manager.refusal('getMe')).toBe('unauthenticated');
});
