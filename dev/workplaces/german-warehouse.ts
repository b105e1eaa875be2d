import { daysOf, type ExampleWorkplace } from './workplace';

const period = { from: '2026-10-01', to: '2026-10-31' };
const weekdays = [1, 2, 3, 4, 5];
const { days, span, workdays } = daysOf(period, weekdays);

const NIGHT = ['22:00-06:00'];
const LONG_NIGHTS = [5, 6, 7, 8, 9, 12];

export const germanWarehouse: ExampleWorkplace = {
  company: { name: 'Rheinlager', timeZone: 'Europe/Berlin', currency: 'EUR' },
  manager: 'Katrin Vogel',
  preset: 'germany',
  period,
  hours: { weekdays, start: '22:00', end: '06:00', breakStart: '02:00', breakEnd: '02:30' },
  country: { code: 'DE', name: 'Germany' },
  staffList: [
    'Payroll ID;Name;Hourly rate;Monthly salary;Monthly hours;Hire date',
    '1001;Anja Weiß;18,00;;;17.04.2023',
    '1002;Jürgen Müller;16,00;;;15.01.2024',
    '1003;Sabine Köhler;;3300,00;165;16.08.2021',
    '1004;Tomasz Nowak;;3100,00;155;19.10.2026',
    'Z-17;Ionuț Popescu;;;;14.09.2026',
  ],
  agencyStaff: ['Z-17'],
  jobs: {},
  work: [
    { who: '1001', dates: workdays({ but: [20, 21] }), times: NIGHT },
    // He also works the Saturday night on which the clocks go back.
    { who: '1002', dates: [...workdays({}), ...days(24)], times: NIGHT },
    { who: '1003', dates: workdays({ but: [...LONG_NIGHTS, 16] }), times: NIGHT },
    { who: '1003', dates: days(...LONG_NIGHTS), times: ['22:00-07:30'] },
    { who: '1004', dates: workdays({ from: 19 }), times: NIGHT },
    { who: 'Z-17', dates: workdays({}), times: NIGHT },
  ],
  leave: [
    { who: '1001', type: 'Sick', ...span(20, 21) },
    { who: '1003', type: 'Time account', ...span(16) },
  ],
  adjustments: [],
};
