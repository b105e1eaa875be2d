import type { PersonOffShift, PersonOnShift } from '@attendance/contract';
import { minutesLateOnShift, whyOffShift } from '@attendance/domain/attendance';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { prepared, presencePings, readCompany, selectPlain, type Slots } from '../../../db';
import type { UseCase } from '../../../feature';
import { mapInTurns } from '../../../pacing/in-turns';
import { readCurrentAttendance, type CurrentAttendance } from '../../clock/attendance';
import { everyZoneOf } from '../../company/zones';

const NO_ZONE = { id: null, name: 'No zone', archived: true };

const readPings = prepared((db, { companyId }: Slots<'companyId'>) => {
  const { shiftId, insideZone, at } = presencePings;
  return selectPlain(db, { shiftId, insideZone, at }, (select) =>
    select.from(presencePings).where(eq(presencePings.companyId, companyId)),
  );
});

export const getPresence: UseCase<'getPresence'> = async (
  { db, clock },
  { caller: { companyId } },
) => {
  const now = clock();
  const [{ people, hasSchedule }, pings, zones] = await Promise.all([
    readCompany(db, companyId).then((company) => readCurrentAttendance(db, company, now)),
    readPings(db, { companyId }),
    everyZoneOf(db, companyId),
  ]);
  const pingOf = new Map(pings.map((ping) => [ping.shiftId, ping]));
  const places = [...zones, NO_ZONE].map((zone) => ({ ...zone, members: [] as PersonOnShift[] }));
  const placeById = new Map(places.map((place) => [place.id, place]));
  const offShift: PersonOffShift[] = [];

  function list({ id, displayName, days, shifts }: CurrentAttendance['people'][number]): void {
    const open = shifts.find(({ endAt }) => endAt === null);
    if (!open) {
      const why = whyOffShift(days, shifts, now);
      if (why) offShift.push({ id, displayName, state: why.state, since: isoOrNull(why.since) });
      return;
    }
    const ping = pingOf.get(open.id);
    placeById.get(open.zoneId)?.members.push({
      id,
      displayName,
      since: toIso(open.startAt),
      shiftId: open.id,
      method: open.startMethod,
      minutesLate: minutesLateOnShift(days, shifts, now),
      ping: ping ? { insideZone: ping.insideZone === 1, at: toIso(ping.at) } : null,
    });
  }

  await mapInTurns(people, list);
  const shown = places.filter(({ archived, members }) => !archived || members.length > 0);
  return { zones: shown, offShift, hasSchedule };
};
