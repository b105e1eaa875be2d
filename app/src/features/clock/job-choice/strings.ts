import { translated } from '#i18n';

export const jobChoiceStrings = translated({
  en: { job: 'Job', whichJob: 'Which job?', switchJob: 'Switch job', usualWork: 'Usual work' },
  tr: {
    job: 'Görev',
    whichJob: 'Hangi görev?',
    switchJob: 'Görev değiştir',
    usualWork: 'Olağan iş',
  },
});
