import type { Language } from '@attendance/contract';
import type { CompanyRow } from '#db';
import type { Mail } from '../../../ports/mailer';
import { erasureDateOf } from './restorable';

type Notice = Omit<Mail, 'to'>;

interface Notices {
  deleted: (company: string, day: string) => Notice;
  restored: (company: string) => Notice;
}

// No subject has the company's name: digits in it could be taken for a sign-in code.
const NOTICES: Record<Language, Notices> = {
  en: {
    deleted: (company, day) => ({
      subject: 'Your company has been deleted',
      text: `A manager deleted ${company} from Employee Shift Attendance. Its records will be erased on ${day}.\n\nUntil then you can keep your own: sign in, and choose "Download my data".\nIf this is a mistake, any of its managers can sign in and restore it.\n`,
    }),
    restored: (company) => ({
      subject: 'Your company has been restored',
      text: `${company} was deleted from Employee Shift Attendance, and has now been restored with all its records.\n\nIf you worked while it was closed, ask for the missing hours in the app.\n`,
    }),
  },
  tr: {
    deleted: (company, day) => ({
      subject: 'Şirketiniz silindi',
      text: `Bir yönetici ${company} şirketini Employee Shift Attendance uygulamasından sildi. Kayıtlar ${day} tarihinde kalıcı olarak silinecek.\n\nO güne kadar giriş yapıp "Verilerimi indir" ile kendi kayıtlarınızı alabilirsiniz.\nBir yanlışlık varsa yöneticilerden biri giriş yapıp şirketi geri getirebilir.\n`,
    }),
    restored: (company) => ({
      subject: 'Şirketiniz geri getirildi',
      text: `Employee Shift Attendance uygulamasından silinen ${company}, tüm kayıtlarıyla geri getirildi.\n\nŞirket kapalıyken çalıştıysanız eksik saatlerinizi uygulamadan talep edin.\n`,
    }),
  },
};

export function noticeAbout(company: CompanyRow, language: Language): Notice {
  if (company.deletedAt === null) return NOTICES[language].restored(company.name);
  const day = new Date(erasureDateOf(company)).toLocaleDateString(language, {
    dateStyle: 'long',
    timeZone: 'UTC',
  });
  return NOTICES[language].deleted(company.name, day);
}
