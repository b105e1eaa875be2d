import { addDays, datesIn, DAY, type Instant, type Span } from '@attendance/domain/calendar';
import type { Evidence } from '@attendance/domain/corrections';
import { placeBlock } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, inArray } from 'drizzle-orm';
import { punches, shiftRequests, type CompanyRow, type Queryable } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { loadHours } from '../../scheduling/schedules';
import { isOpenRefusal, loosePunch } from '../punches';
import { isOpenRequest, punchOf } from '../requests';
import { readWholeShifts } from '../shifts';

/** Something that happened to a person at a time. */
export interface MemberEvent {
  memberId: string;
  at: Instant;
}

/** Reads what bears on all the events in a fixed number of queries, so keep them close in time. */
export async function gatherEvidence(
  db: Queryable,
  company: CompanyRow,
  events: readonly MemberEvent[],
  now: Instant,
): Promise<(event: MemberEvent) => Evidence> {
  const wallClock = wallClockOf(company.timeZone);
  const memberIds = [...new Set(events.map(({ memberId }) => memberId))];
  const times = events.map(({ at }) => at);
  const [first, last] = [Math.min(...times), Math.max(...times)];
  const span: Span = { startAt: first - DAY, endAt: last + DAY };
  const range = wallClock.datesOf({ startAt: first, endAt: last });

  const [schedules, shiftsOf, refusalsOf, requestsOf] = await Promise.all([
    loadHours(db, company.id, range, memberIds),
    readWholeShifts(db, { companyId: company.id, memberIds, ...span }).then(groupByMember),
    db
      .select({ memberId: punches.memberId, at: punches.happenedAt, kind: punches.kind })
      .from(punches, { forceIndex: 'by_review' })
      .where(and(isOpenRefusal(company.id), inArray(punches.memberId, memberIds)))
      .then(groupByMember),
    db
      .select()
      .from(shiftRequests)
      .where(and(isOpenRequest(company.id), inArray(shiftRequests.memberId, memberIds)))
      .then(groupByMember),
  ]);

  return (event) => {
    const day = wallClock.dateAt(event.at);
    const blocksOn = schedules.blocksOf(event.memberId);
    const refused = refusalsOf.get(event.memberId) ?? [];
    const requested = requestsOf.get(event.memberId) ?? [];
    return {
      shifts: shiftsOf.get(event.memberId) ?? [],
      blocks: datesIn({ from: addDays(day, -1), to: addDays(day, 1) }).flatMap((date) =>
        blocksOn(date).map((block) => placeBlock(wallClock, date, block)),
      ),
      punches: [
        ...refused.map(({ kind, at }) => loosePunch(kind, at)),
        ...requested.flatMap((request) => punchOf(request) ?? []),
      ].sort((a, b) => a.at - b.at),
      now,
    };
  };
}
