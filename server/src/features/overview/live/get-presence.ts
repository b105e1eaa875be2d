import type { PersonDueLater, PersonOffShift, PersonOnShift } from '@attendance/contract';
import { minutesLateOnShift, nextDueAt, whyOffShift } from '@attendance/domain/attendance';
import { addDays, isoOrNull, toIso, type Instant } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import { prepared, presencePings, readCompany, type Slots } from '#db';
import type { UseCase } from '../../../feature';
import { readCurrentAttendance } from '../../clock/attendance';
import { everyZoneOf } from '../../company/zones';
import { hasNeededHours } from '../../scheduling/hours';
import { daySubject, readTermRevisions } from '../../terms/dated-terms';
import { pageOfPresence } from './page-of-presence';
import { timelineOf } from './timeline-of';

const NO_ZONE = { id: null, name: 'No zone', archived: true };

const readPings = prepared((db, { companyId }: Slots<'companyId'>) => {
  const { shiftId, insideZone, at } = presencePings;
  return db
    .select({ shiftId, insideZone, at })
    .from(presencePings)
    .where(eq(presencePings.companyId, companyId));
});

export const getPresence: UseCase<'getPresence'> = async (
  { db, clock },
  { caller: { companyId, reach }, query },
) => {
  const { timelines } = query;
  const now = clock();
  const company = await readCompany(db, companyId);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(now);
  const revisionOf = await readTermRevisions(
    db,
    companyId,
    [addDays(today, -1), today].map(daySubject),
    reach.memberIds,
  );
  const [hasSchedule, pings, zones] = await Promise.all([
    hasNeededHours(db, companyId, { from: today, to: today }),
    readPings(db, { companyId }),
    everyZoneOf(db, companyId),
  ]);
  const pingOf = new Map(pings.map((ping) => [ping.shiftId, ping]));
  const places = [...zones, NO_ZONE].map((zone) => ({ ...zone, members: [] as PersonOnShift[] }));
  const placeById = new Map(places.map((place) => [place.id, place]));
  const offShift: PersonOffShift[] = [];

  const dueLater: PersonDueLater[] | undefined = timelines ? [] : undefined;
  for await (const person of readCurrentAttendance(db, company, now, reach.memberIds)) {
    const { id, displayName, days, shifts, nextMeal } = person;
    const timelineAt = (at: Instant): PersonOnShift['timeline'] =>
      timelines ? timelineOf(person, wallClock, at) : undefined;
    const open = shifts.find(({ endAt }) => endAt === null);
    if (!open) {
      const why = whyOffShift(days, shifts, now);
      if (!why) {
        const nextAt = dueLater && nextDueAt(days, shifts, now);
        if (nextAt)
          dueLater?.push({ id, displayName, dueAt: toIso(nextAt), timeline: timelineAt(nextAt) });
        continue;
      }
      const paused = why.state === 'on_break' ? shifts.at(-1) : undefined;
      const dueAt = why.state === 'not_arrived' && why.since;
      const dayRevision = dueAt ? revisionOf(daySubject(wallClock.dateAt(dueAt)), id) : undefined;
      offShift.push({
        id,
        displayName,
        state: why.state,
        since: isoOrNull(why.since),
        dayRevision,
        zoneId: paused?.zoneId ?? undefined,
        jobId: paused?.jobId ?? undefined,
        timeline: timelineAt(now),
      });
      continue;
    }
    const ping = pingOf.get(open.id);
    placeById.get(open.zoneId)?.members.push({
      id,
      displayName,
      since: toIso(open.startAt),
      shiftId: open.id,
      shiftRevision: open.revision,
      method: open.startMethod,
      flagsToReview: open.needsReview ? open.flags : undefined,
      minutesLate: minutesLateOnShift(days, shifts, now),
      jobId: open.jobId ?? undefined,
      mealDueAt: nextMeal ? toIso(nextMeal.dueAt) : undefined,
      timeline: timelineAt(now),
      ping: ping ? { insideZone: ping.insideZone, at: toIso(ping.at) } : null,
    });
  }

  const shown = places.filter(({ archived, members }) => !archived || members.length > 0);
  return pageOfPresence({ zones: shown, offShift, dueLater, hasSchedule }, query);
};
