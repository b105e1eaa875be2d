import { addDays, datesIn, DAY, type Instant, type Span } from '@attendance/domain/calendar';
import type { Evidence } from '@attendance/domain/corrections';
import { placeBlock } from '@attendance/domain/schedule';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, inArray } from 'drizzle-orm';
import { alerts, shiftRequests, type CompanyRow, type Queryable } from '../../db';
import { groupByMember } from '../../lib/group-by';
import { loadSchedules } from '../schedules';
import { readWholeShifts } from '../shifts';
import { isOpenRefusal, isOpenRequest, loosePunch, punchOf } from './open-matters';

/** Something that happened to a person at a time. */
export interface Occasion {
  memberId: string;
  at: Instant;
}

/** Reads what bears on all the occasions in a fixed number of queries, so keep them close in time. */
export async function gatherEvidence(
  db: Queryable,
  company: CompanyRow,
  occasions: readonly Occasion[],
  now: Instant,
): Promise<(occasion: Occasion) => Evidence> {
  const wallClock = wallClockOf(company.timeZone);
  const memberIds = [...new Set(occasions.map(({ memberId }) => memberId))];
  const times = occasions.map(({ at }) => at);
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const span: Span = { startAt: first - DAY, endAt: last + DAY };
  const range = { from: wallClock.dateAt(first), to: wallClock.dateAt(last) };

  const [schedules, shiftsOf, refusalsOf, requestsOf] = await Promise.all([
    loadSchedules(db, company.id, range, memberIds),
    readWholeShifts(db, { companyId: company.id, memberIds, ...span }).then(groupByMember),
    db
      .select({ memberId: alerts.memberId, at: alerts.at, details: alerts.details })
      .from(alerts, { forceIndex: 'by_review' })
      .where(and(isOpenRefusal(company.id), inArray(alerts.memberId, memberIds)))
      .then(groupByMember),
    db
      .select()
      .from(shiftRequests)
      .where(and(isOpenRequest(company.id), inArray(shiftRequests.memberId, memberIds)))
      .then(groupByMember),
  ]);

  return (occasion) => {
    const day = wallClock.dateAt(occasion.at);
    const blocksOn = schedules.blocksOf(occasion.memberId);
    const refused = refusalsOf.get(occasion.memberId) ?? [];
    const requested = requestsOf.get(occasion.memberId) ?? [];
    return {
      shifts: shiftsOf.get(occasion.memberId) ?? [],
      blocks: datesIn({ from: addDays(day, -1), to: addDays(day, 1) }).flatMap((date) =>
        blocksOn(date).map((block) => placeBlock(wallClock, date, block)),
      ),
      punches: [
        ...refused.map(({ details, at }) => loosePunch(details.punch, at)),
        ...requested.flatMap((request) => punchOf(request) ?? []),
      ].sort((a, b) => a.at - b.at),
      now,
    };
  };
}
