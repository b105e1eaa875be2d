import { PRESETS } from '@attendance/domain/pay';
import { expect, it } from 'vitest';
import { grossCase } from '../support/open-pay-case';
import { weekOfHours } from '../support/working-hours';
import { openWorkplace } from '../support/workplace';
import { DESK, stageForFile } from './browser/stage-for-file';

const stage = await stageForFile();
const { server } = stage;

/** A company with its hours and holidays, which leaves wages and rules to the screens. */
async function open(currency, today, { timeZone, schedules, holidays = [], shifts }) {
  server.clock.set(`${today}T12:00:00Z`);
  const workplace = await openWorkplace(server, { timeZone, currency });
  const {
    manager,
    employee: { memberId },
  } = workplace;
  for (const body of schedules) await manager.call('setSchedule', { body });
  for (const body of holidays) await manager.call('addHoliday', { body });
  async function work() {
    const { items: jobs } = await manager.call('listJobs');
    for (const [startAt, endAt, job] of shifts) {
      const jobId = jobs.find(({ name }) => name === job)?.id;
      await manager.call('addShift', {
        body: { memberId, startAt, endAt, jobId, reason: 'Worked' },
      });
    }
  }
  const payByTheHour = (hourlyRate) =>
    manager.call('setRate', { params: { id: memberId }, body: { hourlyRate } });
  return { ...workplace, memberId, work, payByTheHour };
}

it("pays a Turkish factory's salary, feast days and Sundays, from the checklist to the employee's month", async () => {
  const { manager, employee, memberId, work } = await open(
    'TRY',
    '2026-04-02',
    grossCase('turkiye-feast-and-sunday'),
  );
  const app = await stage.as(manager);
  await app.tap('Setup');
  await app.tap("Pick your country's pay rules");
  await app.tap('Türkiye, 45-hour week');
  await app.tap('On the weekly rest day, the first 7 h 30 min, paid in full: 1.5×');
  await app.see(
    /leaves out the 7.5-hour limit on night work/,
    '2 h worked, paid as 7 h 30 min',
    '7 h 30 min × ₺100.00 × 1.5 = ₺1,125.00',
  );
  await app.expectAccessible();
  await app.tap('Use these rules');
  await app.see('Pay rules saved');

  await work();
  await app.open(`/team/${memberId}`);
  await app.tap('Wage');
  await app.tap('Salary');
  await app.type('Monthly salary', '45000');
  await app.see('Overtime and premiums are worked out on ₺200.00 an hour.');
  await app.tap('Save salary');
  await app.page.locator('[aria-label="Hire date"][aria-invalid=true]').waitFor();
  await app.type('Hire date', '1 Jan 2020');
  await app.see('No rate → ₺7,500.00');
  await app.expectAccessible();
  await app.tap('Save salary');
  await app.see('₺45,000.00 a month');
  expect((await manager.call('getMember', { params: { id: memberId } })).hiredOn).toBe(
    '2020-01-01',
  );

  await app.tap('Adjustments');
  await app.tap('Previous month');
  await app.tap('Add an adjustment');
  await app.type('Amount', '-120,50');
  await app.type('Reason', 'Canteen');
  await app.see('Takes ₺120.50 off the gross pay of March 2026');
  await app.tap('Save adjustment');
  await app.see('31 Mar 2026 · Canteen');

  const phone = await stage.as(employee);
  await phone.open('/month?month=2026-03');
  await phone.see(
    '₺7,500.00',
    '₺52,379.50',
    'Before tax, overtime included',
    '30 of 30 days',
    '₺45,000.00 × 30 ÷ 30 = ₺45,000.00',
    '15 h × ₺45,000.00 ÷ 225 × 1.5 = ₺4,500.00',
    'Canteen',
  );
  await phone.expectAccessible();
  for (const [day, due] of [
    ['20', '1 = ₺1,500'],
    ['21', '1 = ₺1,500'],
    ['01', '1.5 = ₺2,250'],
    ['08', '1.5 = ₺2,250'],
  ]) {
    await phone.open(`/month?date=2026-03-${day}`);
    await phone.see(`7 h 30 min × ₺45,000.00 ÷ 225 × ${due}.00`);
  }

  await app.tap('Remove adjustment: −₺120.50');
  await app.tap('Remove adjustment');
  await app.see('No adjustments in these days');
  await app.open('/reports?month=2026-03');
  await app.see('₺52,500.00');

  await employee.call('deleteAccount');
  await app.open(`/team/${memberId}`);
  await app.tap('Employment');
  await app.type('Last day', '21 Mar 2026');
  await app.tap('Save');
  await app.see(/21 Mar 2026/, 'Wage');
  await app.open('/reports?month=2026-03');
  await app.see('₺39,000.00');
});

it('offers a Californian café the fuller preset with its cost, and pays a barista for two jobs and a missed meal', async () => {
  const { manager, memberId, work, payByTheHour } = await open(
    'USD',
    '2026-07-20',
    grossCase('california-lunch-worked-rest-paid'),
  );
  await manager.call('setPayRules', {
    body: { from: '2026-01-01', rules: PRESETS.california.rules },
  });
  await payByTheHour('20');
  const app = await stage.as(manager, DESK);
  await app.tap('Setup');
  await app.tap('Jobs');
  await app.tap('Add a job');
  await app.type('Name', 'Lead');
  await app.tap('Save');
  await app.see('Lead');
  await app.open(`/team/${memberId}/rates`);
  await app.tap(/^Add a rate for a job: /);
  await app.tap('Lead');
  await app.see('For shifts in this job, from the date below.');
  await app.type('Hourly rate', '24');
  await app.type('Change from', '1 Jul 2026');
  await app.tap('Save rate');
  await app.see('Rates for jobs', '$24.00');

  await work();
  await app.tap('Setup');
  await app.tap('The preset “California” covers more than your rules');
  await app.type('Change from', '1 Jul 2026');
  await app.see('+$33.17 for 1 person', /leaves out split-shift/);
  await app.tap('Use these rules');
  await app.see('Pay rules saved');
  await app.dontSee(/covers more than your rules/);

  await app.tap('Reports');
  await app.see('$52.65', '$576.17');
  await app.tap('What gross is made of');
  await app.see('Missed meals', '$21.52');
  await app.tap('By job');
  await app.see('Lead', '$246.00');
  await app.expectAccessible();
  await app.tap('Close');
  await app.tap('Ayşe');
  await app.tap('Show all 6 lines');
  await app.see(
    '8 h × $24.00 = $192.00',
    '1 h × $21.518987 = $21.52',
    "The week's average: (15 h 31 min × $20.00 + 9 h 30 min × $24.00) ÷ 25 h 1 min = $21.518987",
  );
});

it("keeps a German warehouse's nights whole, and prices a night premium before it is saved", async () => {
  const night = { start: '22:00', end: '06:00', breakStart: '02:00', breakEnd: '02:30' };
  const at = (day, time) => `2026-03-${String(day).padStart(2, '0')}T${time}:00+01:00`;
  const { manager, employee, work, payByTheHour } = await open('EUR', '2026-03-17', {
    timeZone: 'Europe/Berlin',
    schedules: [{ days: weekOfHours(night) }],
    shifts: [2, 3, 4, 5, 6, 9, 10, 11, 12].map((day) => [
      at(day, night.start),
      at(day + 1, night.end),
    ]),
  });
  await payByTheHour('20');
  await work();
  const app = await stage.as(manager);
  await app.tap('Setup');
  await app.tap('Pay rules');
  await app.see(/For example: 2 h × €100.00 × 1.5 = €300.00/);
  await app.dontSee('Premiums');
  await app.tap('Back');
  await app.tap('Working hours');
  await app.tap('Keep nights whole?');
  await app.see(/That counts as 6 h on Friday/);
  await app.type('Change from', '1 Mar 2026');
  await app.see('−€110.00 for 1 person');
  await app.tap('Save rules');
  await app.see('Pay rules saved');
  await app.dontSee('Keep nights whole?');

  await app.open('/setup/pay-rules');
  for (let times = 0; times < 2; times++) {
    await app.tap('Add a premium');
    await app.see('Sunday: 50% more, Sunday');
    await app.tap('Night: 25% more, 22:00–06:00');
  }
  await app.tap('Save rules');
  await app.see('Give each premium a name of its own.');
  await app.tap('Remove rule');
  await app.tap('Night: 25% more, 22:00–06:00');
  await app.see('2 h × €100.00 × 0.25 = €50.00');
  await app.expectAccessible();
  await app.tap('On a public holiday: 2×');
  await app.tap('Remove rule');
  await app.tap('Add a break rule');
  await app.tap(/^A minimum break/);
  await app.type('Minutes of break', '20');
  await app.see(/works 09:00–15:50. That counts as 6 h 30 min/);
  await app.type('Change from', '1 Mar 2026');
  await app.see('+€337.50 for 1 person');
  await app.tap('Save rules');
  await app.tap('Holidays');
  await app.see('Work on a holiday earns nothing extra');

  const phone = await stage.as(employee);
  await phone.tap('Month');
  await phone.see('€1,687.50', '67 h 30 min × €20.00 × 0.25 = €337.50');
});

it('imports salaries, and points out those with no hire date', async () => {
  const { manager } = await openWorkplace(server);
  const app = await stage.as(manager, DESK);
  const list =
    'Name;Hourly rate;Monthly salary;Monthly hours;Hire date\nCan;;45000;225;\nElif;;52000;225;2024-05-20\nGül;210;;;';
  await app.open('/team/import');
  await app.giveFile('Choose a file', 'staff.csv', Buffer.from(list));
  await app.see('₺52,000.00', '1 person gets a first salary with no hire date');
  await app.tap('Import 3 people');
  await app.see('3 added, 0 changed', '₺45,000.00 a month');
});
