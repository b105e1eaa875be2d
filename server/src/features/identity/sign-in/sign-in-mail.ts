import type { Language } from '@attendance/contract';
import { HOUR, MINUTE } from '@attendance/domain/calendar';
import type { Mail } from '../../../ports/mailer';

const span = (ms: number, minutes: string, hours: string): string =>
  ms < HOUR ? `${ms / MINUTE} ${minutes}` : `${ms / HOUR} ${hours}`;

export const signInMail: Record<
  Language,
  (drawn: { code: string; lastsMs: number }) => Omit<Mail, 'to'>
> = {
  en: ({ code, lastsMs }) => ({
    subject: `${code} is your sign-in code`,
    text: `Your code for Employee Shift Attendance is ${code}\n\nIt works once, for ${span(lastsMs, 'minutes', 'hours')}.\nIf you did not ask for it, ignore this message.\n`,
  }),
  tr: ({ code, lastsMs }) => ({
    subject: `Giriş kodunuz: ${code}`,
    text: `Employee Shift Attendance giriş kodunuz: ${code}\n\nKod ${span(lastsMs, 'dakika', 'saat')} geçerlidir ve bir kez kullanılır.\nBu kodu siz istemediyseniz bu iletiyi dikkate almayın.\n`,
  }),
};
