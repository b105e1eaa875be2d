import { may, type Language } from '@attendance/contract';
import { expectedDaysIn } from '@attendance/domain/attendance';
import { addDays, datesIn, HOUR, SECOND } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import { ICalCalendar, ICalEventTransparency } from 'ical-generator';
import { calendarAddresses, matching, members, readCompany, users } from '#db';
import type { UseCase } from '../../../feature';
import { hashToken } from '../../../lib/secrets';
import { found } from '../../../refusal';
import { zoneNamesOf } from '../../company/zones';
import { loadJobs } from '../../terms/jobs';
import { readCrew } from '../cover';

const DAYS_BACK = 31;
const DAYS_AHEAD = 366;

/** Leave is never named by its type, since a calendar is often shared and its host can read it. */
const WORDS: Record<Language, Record<'shift' | 'off' | 'partlyOff', string>> = {
  en: { shift: 'Shift', off: 'Time off', partlyOff: 'Time off, part of the day' },
  tr: { shift: 'Vardiya', off: 'İzin', partlyOff: 'İzin, günün bir bölümü' },
};

export const getCalendar: UseCase<'getCalendar'> = async ({ db, clock }, { params }) => {
  const { companyId, memberId, userId, tokenHash } = calendarAddresses;
  const owners = await db
    .select({ companyId, memberId, role: members.role, language: users.language })
    .from(calendarAddresses)
    .innerJoin(members, matching(members, { companyId, id: memberId, userId, status: 'active' }))
    .innerJoin(users, eq(users.id, userId))
    .where(eq(tokenHash, hashToken(params.token)));
  const owner = found(owners.filter((one) => may(one, 'shifts.work')));

  const now = clock();
  const company = await readCompany(db, owner.companyId);
  const today = wallClockOf(company.timeZone).dateAt(now);
  const range = { from: addDays(today, -DAYS_BACK), to: addDays(today, DAYS_AHEAD) };
  const [crew, siteNames, jobs] = await Promise.all([
    readCrew(db, company, range, { memberIds: [owner.memberId] }),
    zoneNamesOf(db, company.id),
    loadJobs(db, company.id),
  ]);

  const words = WORDS[owner.language];
  const stamp = new Date(now);
  const calendar = new ICalCalendar({
    name: company.name,
    prodId: { company: 'Employee Shift Attendance', product: 'Rota' },
    ttl: HOUR / SECOND,
  });
  const { wallClock, published: schedules, holidays } = crew;
  const expected = expectedDaysIn(range, {
    wallClock,
    schedules,
    holidays,
    graceMinutesOn: () => 0,
  })(owner.memberId, []);
  for (const [index, date] of datesIn(range).entries()) {
    const day = `${owner.memberId}-${date}`;
    for (const [place, block] of crew.shiftsOf(owner.memberId, date).entries()) {
      // A holiday may cut it short.
      const due = expected[index]?.blocks.find(
        ({ startAt }) => startAt === wallClock.instantOf(date, block.start),
      );
      if (!due) continue;
      const { startAt, endAt } = due;
      const job = jobs.find(({ id }) => id === block.jobId);
      calendar.createEvent({
        id: `${day}-${place}`,
        stamp,
        start: new Date(startAt),
        end: new Date(endAt),
        summary: `${job?.name ?? words.shift} · ${company.name}`,
        location: siteNames.get(block.zoneId ?? ''),
        description: block.note,
      });
    }
    if (crew.published.timeOffOf(owner.memberId, date) && crew.isOnRota(owner.memberId, date))
      calendar.createEvent({
        id: `${day}-off`,
        stamp,
        allDay: true,
        start: new Date(date),
        end: new Date(addDays(date, 1)),
        summary: crew.published.absenceOf(owner.memberId, date) ? words.off : words.partlyOff,
        transparency: ICalEventTransparency.TRANSPARENT,
      });
  }
  return {
    name: 'shifts.ics',
    mediaType: 'text/calendar; charset=utf-8',
    content: calendar.toString(),
  };
};
