import { translated } from '#i18n';

export const jobChoiceStrings = translated({
  en: {
    job: 'Job',
    whichJob: 'Which job?',
    switchJob: 'Switch job',
    asOnRota: 'As scheduled',
    usualWork: 'Usual work',
  },
  tr: {
    job: 'Görev',
    whichJob: 'Hangi görev?',
    switchJob: 'Görev değiştir',
    asOnRota: 'Plandaki gibi',
    usualWork: 'Olağan iş',
  },
});
