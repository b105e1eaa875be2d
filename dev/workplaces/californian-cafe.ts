import { daysOf, type ExampleWorkplace } from './workplace';

const period = { from: '2026-07-06', to: '2026-07-19' };
const { days } = daysOf(period);

const EIGHT_HOURS = ['07:00-11:00', '11:30-15:30'];
const SIX_WITH_NO_MEAL = ['08:00-14:00'];
const THIRTEEN_HOURS = ['06:00-10:30', '11:00-15:30', '16:00-20:00'];

export const californianCafe: ExampleWorkplace = {
  company: { name: 'Juniper Café', timeZone: 'America/Los_Angeles', currency: 'USD' },
  manager: 'Robin Hale',
  preset: 'california',
  period,
  payFrequency: 'fortnightly',
  staffList: [
    'Employee ID,First name,Last name,Hourly rate',
    'DB21K4,Devon,Brooks,$21.00',
    'MC73T9,Maria,de la Cruz,$20.00',
    'ML58P2,Mary Ann,Lee Park,$22.00',
    'PN40W6,Priya,Nair,$20.00',
  ],
  agencyStaff: [],
  jobs: { Barista: {}, Baker: { MC73T9: '26', PN40W6: '24' } },
  work: [
    { who: 'DB21K4', job: 'Barista', dates: days(11), times: THIRTEEN_HOURS },
    { who: 'DB21K4', job: 'Barista', dates: days(13, 14, 15, 16, 17), times: EIGHT_HOURS },
    { who: 'DB21K4', job: 'Barista', dates: days(18), times: ['07:00-11:00'] },
    { who: 'MC73T9', job: 'Baker', dates: days(6, 7), times: EIGHT_HOURS },
    { who: 'MC73T9', job: 'Barista', dates: days(8, 9, 13, 14, 15, 16), times: EIGHT_HOURS },
    { who: 'MC73T9', job: 'Barista', dates: days(10), times: ['07:00-11:30', '12:00-17:30'] },
    { who: 'ML58P2', job: 'Barista', dates: days(7, 9), times: SIX_WITH_NO_MEAL },
    { who: 'ML58P2', job: 'Barista', dates: days(14, 16), times: EIGHT_HOURS },
    { who: 'PN40W6', job: 'Baker', dates: days(13), times: SIX_WITH_NO_MEAL },
    { who: 'PN40W6', job: 'Barista', dates: days(14), times: ['07:00-11:00'] },
  ],
  leave: [],
  adjustments: [{ who: 'DB21K4', date: '2026-07-11', amount: '50', reason: 'Street fair' }],
};
