import { addDays } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { idFinderFor, workThePeriod } from '../../../dev/workplaces/work-the-period';
import { signUp } from '../../support/workplace';
import { DESK } from '../browser/stage-for-file';

/** Sets a workplace up through the screens on its period's first day, and opens Timesheets after its last. */
export async function reachPayday(stage, workplace, { preset, layout }) {
  const { company, period, staffList } = workplace;
  const morningOf = (date) =>
    stage.server.clock.set(wallClockOf(company.timeZone).instantOf(date, '07:00'));
  morningOf(period.from);
  const manager = await signUp(stage.server, workplace.manager);
  const app = await stage.as(manager, { ...DESK, timezoneId: company.timeZone });
  const tap = async (...labels) => {
    for (const label of labels) await app.tap(label);
  };

  await tap('Create company');
  await app.type('Company name', company.name);
  await tap(/^Currency: /);
  await app.type('Search', company.currency);
  await tap(company.currency, 'Create company');

  await tap('Setup', "Pick your country's pay rules", preset, 'Use these rules', `Use ${layout}`);
  await tap(/^\d proposed$/, /^Add th(is|ese)/);
  await app.dontSee('Proposed for your pay rules');
  await tap('Back');

  if (workplace.payFrequency) {
    await tap('Pay periods and approval', 'Every two weeks');
    await app.type('First day of a period', period.from);
    await tap('Save');
  }
  if (workplace.hours) {
    const { weekdays, start, end, breakStart, breakEnd } = workplace.hours;
    await tap('Set the working hours', 'Monday');
    await app.type('Start', start);
    await app.type('End', end);
    await tap('Add an unpaid break');
    await app.type('Break starts', breakStart);
    await app.type('Break ends', breakEnd);
    await tap(/^Select all/, ...(weekdays.includes(6) ? ['Sat'] : []), 'Done', 'Save hours');
  }
  if (workplace.country) {
    await tap('Holidays', 'Pick public holidays', /^Country: /);
    await app.type('Search', workplace.country.name);
    await tap(workplace.country.name, /^Add \d+ holidays$/);
    await app.see(/holidays added$/);
    await tap('Back');
  }
  for (const job of Object.keys(workplace.jobs)) {
    await tap('Jobs', 'Add a job');
    await app.type('Name', job);
    await tap('Save');
    await app.see(job);
    await tap('Back');
  }

  await app.open('/team/import');
  await app.giveFile('Choose a file', 'staff.csv', Buffer.from(staffList.join('\r\n')));
  await tap(`Import ${staffList.length - 1} people`);
  await app.see(`${staffList.length - 1} added, 0 changed`);

  const idOf = await idFinderFor(manager);
  for (const who of workplace.agencyStaff) {
    await app.open(`/team/${idOf(who)}`);
    await tap('Employment', 'On the payroll', 'Save');
    await app.dontSee('Works shifts');
  }
  for (const [job, rates] of Object.entries(workplace.jobs))
    for (const [who, rate] of Object.entries<string>(rates)) {
      await app.open(`/team/${idOf(who)}/rates`);
      await tap(/^Add a rate for a job: /, job);
      await app.see('For shifts in this job, from the date below.');
      await app.type('Hourly rate', rate);
      await tap('Save rate');
      await app.see(new RegExp(`${rate}\\.00$`));
    }

  morningOf(addDays(period.to, 1));
  await workThePeriod(manager, workplace);
  await app.open('/timesheets');
  await tap(/^Previous (period|month)$/);

  const acceptDays = async (days) => {
    for (const day of days) {
      await app.see(day);
      await tap(/^Accept/);
    }
  };
  const grossByName = async () => {
    const { rows } = await manager.call('getReport', { query: period });
    return Object.fromEntries(rows.map(({ employee, gross }) => [employee, gross]));
  };
  return { app, tap, acceptDays, manager, idOf, grossByName };
}
