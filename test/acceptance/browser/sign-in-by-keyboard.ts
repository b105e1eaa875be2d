import type { Page } from 'playwright-core';
import type { RecordingMailer } from '../../../dev/stand-ins/recording-mailer';

/** Works in either language. */
export async function signInByKeyboard(page: Page, mailbox: RecordingMailer, email: string) {
  const address = page.locator('[autocomplete=email]');
  const code = page.locator('[autocomplete=one-time-code]');
  await address.fill(email);
  await address.press('Enter');
  await code.waitFor();
  await code.fill(mailbox.latestCodeFor(email));
  await code.press('Enter');
  await code.waitFor({ state: 'detached' });
  await page.getByRole('main').filter({ hasNot: address }).waitFor();
}
