import { CODE_MINUTES, type Language } from '@attendance/contract';
import type { Mail } from '../../../ports/mailer';

export const signInMail: Record<Language, (code: string) => Omit<Mail, 'to'>> = {
  en: (code) => ({
    subject: `${code} is your sign-in code`,
    text: `Your code for Employee Shift Attendance is ${code}\n\nIt works once, for ${CODE_MINUTES} minutes.\nIf you did not ask for it, ignore this message.\n`,
  }),
  tr: (code) => ({
    subject: `Giriş kodunuz: ${code}`,
    text: `Employee Shift Attendance giriş kodunuz: ${code}\n\nKod ${CODE_MINUTES} dakika geçerlidir ve bir kez kullanılır.\nBu kodu siz istemediyseniz bu iletiyi dikkate almayın.\n`,
  }),
};
