import type { PersonOffShift, PersonOnShift } from '@attendance/contract';
import { minutesLateOnShift, whyOffShift } from '@attendance/domain/attendance';
import { toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { presencePings, zones, type Queryable } from '../../db';
import type { UseCase } from '../../feature';
import { readCompanyUpToDate } from '../timesheets';
import { takeRollCall } from './take-roll-call';

const NO_ZONE = { id: null, name: 'No zone', archived: true };

export const getPresence: UseCase<'getPresence'> = async (services, { caller: { companyId } }) => {
  const { db, clock } = services;
  const now = clock();
  const [{ people, hasSchedule }, pings, companyZones] = await Promise.all([
    readCompanyUpToDate(services, companyId).then((company) => takeRollCall(db, company, now)),
    readPings(db, companyId),
    db
      .select({ id: zones.id, name: zones.name, archived: zones.archived })
      .from(zones)
      .where(eq(zones.companyId, companyId))
      .orderBy(zones.id),
  ]);

  const places = [...companyZones, NO_ZONE].map((zone) => ({
    ...zone,
    members: [] as PersonOnShift[],
  }));
  const placeById = new Map(places.map((place) => [place.id, place]));
  const offShift: PersonOffShift[] = [];
  for (const { id, displayName, days, shifts } of people) {
    const open = shifts.find(({ endAt }) => endAt === null);
    if (open) {
      placeById.get(open.zoneId)?.members.push({
        id,
        displayName,
        since: toIso(open.startAt),
        shiftId: open.id,
        method: open.startMethod,
        minutesLate: minutesLateOnShift(days, shifts, now),
        ping: pings.get(open.id) ?? null,
      });
      continue;
    }
    const why = whyOffShift(days, shifts, now);
    if (why)
      offShift.push({
        id,
        displayName,
        state: why.state,
        since: why.since ? toIso(why.since) : null,
      });
  }
  const shown = places.filter(({ archived, members }) => !archived || members.length > 0);
  return { zones: shown, offShift, hasSchedule };
};

async function readPings(
  db: Queryable,
  companyId: string,
): Promise<Map<string, PersonOnShift['ping']>> {
  const { shiftId, insideZone, at } = presencePings;
  const rows = await db
    .select({ shiftId, insideZone, at })
    .from(presencePings)
    .where(eq(presencePings.companyId, companyId));
  return new Map(
    rows.map((row) => [row.shiftId, { insideZone: row.insideZone, at: toIso(row.at) }]),
  );
}
