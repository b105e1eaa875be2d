import { createSmtpMailer } from '@attendance/server';
import { afterAll, it } from 'vitest';
import { startSmtpMailbox } from '../support/smtp-mailbox';
import { stageForFile } from './browser/stage-for-file';

const smtp = await startSmtpMailbox();
afterAll(() => smtp.close());
const stage = await stageForFile({
  mailbox: smtp.mailbox,
  services: { mailer: createSmtpMailer(smtp.settings) },
});

for (const scenario of Object.values(
  import.meta.glob('./scenarios/*.ts', { eager: true, import: 'default' }),
)) {
  it(scenario.title, () => scenario.run(stage));
}
