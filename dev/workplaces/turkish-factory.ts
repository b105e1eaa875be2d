import { daysOf, type ExampleWorkplace, type Work } from './workplace';

const period = { from: '2026-03-01', to: '2026-03-31' };
const weekdays = [1, 2, 3, 4, 5, 6];
const { days, span, workdays } = daysOf(period, weekdays);

/** Everyone goes home at noon on the eve of Bayram. */
const usualMonth = (who: string, but: number[], from = 1): Work[] => [
  { who, dates: workdays({ from, but: [19, 20, 21, ...but] }), times: ['08:00-16:30'] },
  { who, dates: days(19), times: ['08:00-12:00'] },
];

export const turkishFactory: ExampleWorkplace = {
  company: { name: 'Marmara Döküm', timeZone: 'Europe/Istanbul', currency: 'TRY' },
  manager: 'Selin Aktaş',
  preset: 'turkiye',
  period,
  hours: { weekdays, start: '08:00', end: '16:30', breakStart: '12:00', breakEnd: '13:00' },
  country: { code: 'TR', name: 'Türkiye' },
  staffList: [
    'Sicil No;Adı Soyadı;Aylık Brüt Ücret;İşe Giriş Tarihi',
    '101;Ayşe Işık;45.000,00;15.06.2021',
    '102;Can Demir;36.000,00;18.09.2023',
    '103;Elif Şahin;33.750,00;20.01.2025',
    '104;İbrahim Çelik;45.000,00;02.03.2020',
    '105;Murat Öz;36.000,00;14.11.2022',
    '106;Zeynep Kaya;33.750,00;16.03.2026',
  ],
  agencyStaff: [],
  jobs: {},
  work: [
    ...usualMonth('101', []),
    { who: '101', dates: days(20), times: ['08:00-16:30'] },
    ...usualMonth('102', [10]),
    { who: '102', dates: days(8), times: ['08:00-14:00'] },
    { who: '102', dates: days(10), times: ['08:00-18:40'] },
    ...usualMonth('103', [9, 10, 11]),
    // He stays away on the 27th, and tells nobody.
    ...usualMonth('104', [12, 13, 14, 27]),
    ...usualMonth('105', [3, 24, 25]),
    ...usualMonth('106', [], 16),
  ],
  leave: [
    { who: '103', type: 'Sickness', ...span(9, 11) },
    { who: '104', type: 'Annual leave', ...span(12, 14) },
    { who: '105', type: 'Sickness', ...span(3) },
    { who: '105', type: 'Unpaid leave', ...span(24, 25) },
  ],
  adjustments: [],
};
