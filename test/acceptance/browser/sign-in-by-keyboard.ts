import type { Page } from 'playwright-core';
import type { RecordingMailer } from '../../../dev/stand-ins/recording-mailer';

/** Works in either language. */
export async function signInByKeyboard(page: Page, mailbox: RecordingMailer, email: string) {
  const [address, code] = ['email', 'one-time-code'].map((kind) =>
    page.locator(`[autocomplete=${kind}]`),
  );
  await address.fill(email);
  await address.press('Enter');
  await code.waitFor();
  await code.fill(mailbox.latestCodeFor(email));
  await code.press('Enter');
  await code.waitFor({ state: 'detached' });
  await page.getByRole('main').filter({ hasNot: address }).waitFor();
}
