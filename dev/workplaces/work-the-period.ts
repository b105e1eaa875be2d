import { addDays, toIso } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { ApiCaller } from '../api-caller';
import type { ExampleWorkplace } from './workplace';

/** Finds a member by payroll id, or a job or a type of leave by name. */
export async function idFinderFor(manager: ApiCaller): Promise<(key: string) => string> {
  const people = (await manager.call('listMembers')).items;
  const named = [
    ...(await manager.call('listJobs')).items,
    ...(await manager.call('listLeaveTypes')).items,
  ];
  return (key) => {
    const found =
      people.find(({ payrollId }) => payrollId === key) ?? named.find(({ name }) => name === key);
    if (!found) throw new Error(`The workplace has no ${key}`);
    return found.id;
  };
}

/** Enters the shifts, leave and adjustments of a period that has ended. */
export async function workThePeriod(
  manager: ApiCaller,
  { company, work, leave, adjustments }: ExampleWorkplace,
): Promise<void> {
  const idOf = await idFinderFor(manager);
  const wallClock = wallClockOf(company.timeZone);
  const at = (date: string, time: string): string => toIso(wallClock.instantOf(date, time));

  await Promise.all(
    work.map(async ({ who, job, dates, times }) => {
      for (const date of dates)
        for (const [start = '', end = ''] of times.map((time) => time.split('-')))
          await manager.call('addShift', {
            body: {
              memberId: idOf(who),
              jobId: job && idOf(job),
              startAt: at(date, start),
              endAt: at(end > start ? date : addDays(date, 1), end),
              reason: 'From the sign-in sheet',
            },
          });
    }),
  );
  for (const { who, type, ...dates } of leave)
    await manager.call('createLeave', {
      body: { ...dates, memberId: idOf(who), typeId: idOf(type) },
    });
  for (const { who, ...adjustment } of adjustments)
    await manager.call('addAdjustment', { body: { ...adjustment, memberId: idOf(who) } });
}
