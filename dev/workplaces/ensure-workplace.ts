import { addDays, THE_START } from '@attendance/domain/calendar';
import { PROPOSED_LEAVE_TYPES } from '@attendance/domain/leave';
import { PRESETS } from '@attendance/domain/pay';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { Services } from '@attendance/server';
import { and, eq, ne } from 'drizzle-orm';
import { companies, members, users } from '../../server/src/db';
import type { ApiCaller } from '../api-caller';
import { DEMO_DOMAIN } from '../demo/staff';
import { foundCompany, UNFINISHED } from '../found-company';
import { idFinderFor, workThePeriod } from './work-the-period';
import type { ExampleWorkplace } from './workplace';

/** Makes the workplace unless it is there, and gives the id of its manager's account. */
export async function ensureWorkplace(
  services: Services,
  workplace: ExampleWorkplace,
): Promise<string | undefined> {
  const { company, period } = workplace;
  const founder = { name: workplace.manager, email: `${workplace.preset}@${DEMO_DOMAIN}` };
  const findManager = async (): Promise<string | undefined> => {
    const [account] = await services.db
      .select({ id: users.id })
      .from(users)
      .innerJoin(members, and(eq(members.userId, users.id), eq(members.isActive, 1)))
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(and(eq(users.email, founder.email), ne(companies.name, UNFINISHED)));
    return account?.id;
  };

  if (!(await findManager()))
    await foundCompany(services, founder, company, period.from, async ({ manager, clock }) => {
      const payday = addDays(period.to, 1);
      await setUp(manager, workplace);
      clock.set(wallClockOf(company.timeZone).instantOf(payday, '09:00'));
      await workThePeriod(manager, workplace);
      // Nobody has worked since, and every later day would be a no-show.
      if (workplace.hours) await manager.call('setSchedule', { body: { from: payday, days: [] } });
    });
  return findManager();
}

async function setUp(manager: ApiCaller, workplace: ExampleWorkplace): Promise<void> {
  const { preset, period, payFrequency, hours, country, staffList, agencyStaff, jobs } = workplace;
  await manager.call('setPayRules', { body: { ...PRESETS[preset], from: THE_START } });
  for (const body of PROPOSED_LEAVE_TYPES[preset] ?? [])
    await manager.call('createLeaveType', { body });
  if (payFrequency)
    await manager.call('setPayPeriods', {
      body: { payCycle: { frequency: payFrequency, startsOn: period.from } },
    });
  if (hours)
    await manager.call('setSchedule', {
      body: { days: hours.weekdays.map((weekday) => ({ ...hours, weekday })) },
    });
  if (country) {
    const query = { country: country.code, year: Number(period.from.slice(0, 4)) };
    const { items: holidays } = await manager.call('proposeHolidays', { query });
    await manager.call('addHolidays', { body: { holidays } });
  }

  await manager.call('importMembers', { body: Buffer.from(staffList.join('\n')) });
  const idOf = await idFinderFor(manager);
  for (const who of agencyStaff)
    await manager.call('updateMember', { params: { id: idOf(who) }, body: { onPayroll: false } });
  for (const [name, rates] of Object.entries(jobs)) {
    const { id: jobId } = await manager.call('createJob', { body: { name } });
    for (const [who, hourlyRate] of Object.entries(rates))
      await manager.call('setRate', { params: { id: idOf(who) }, body: { jobId, hourlyRate } });
  }
}
