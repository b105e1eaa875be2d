import {
  addDays,
  isDuring,
  type DateRange,
  type LocalDate,
  type OpenSpan,
  type WallClock,
} from '@attendance/domain/calendar';
import type { Holiday } from '@attendance/domain/pay';
import { movesFit, shiftsAmong, type Block, type ShiftMove } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq, isNull } from 'drizzle-orm';
import { inList, matching, members, type CompanyRow, type MemberRow, type Queryable } from '#db';
import type { MemberKey } from '../../../callers';
import { paced } from '../../../pacing/paced';
import { found } from '../../../refusal';
import { isMember, readPeople, sortByName } from '../../company/memberships';
import { loadHolidays } from '../../terms/holidays';
import { loadRota, type Rota } from '../schedules';

export type CrewMember = Pick<MemberRow, 'id' | 'displayName' | 'teamId' | 'userId' | 'role'>;

/** Some active members, with all that says who is free on a range of days. */
export interface Crew extends Rota {
  people: Map<string, CrewMember>;
  /** By name, for a loop over them all. */
  everyone(): AsyncIterable<CrewMember>;
  wallClock: WallClock;
  holidays: Holiday[];
  /** Whether they are employed that day, and work shifts. */
  isOnRota(memberId: string, date: LocalDate): boolean;
  /** The published blocks that they are to come in for. */
  shiftsOf(memberId: string, date: LocalDate): Block[];
  canMake(moves: readonly ShiftMove[], options?: { asDraft: boolean }): boolean;
}

interface CrewScope {
  memberIds?: readonly string[];
  /** Null is the people who have none. */
  teamId?: string | null;
}

export async function readCrew(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  { memberIds: named, teamId }: CrewScope,
): Promise<Crew> {
  const { id, displayName, userId, role } = members;
  const inTeam = teamId ? eq(members.teamId, teamId) : isNull(members.teamId);
  const rows = await db
    .select({ id, displayName, userId, role, teamId: members.teamId })
    .from(members)
    .where(
      matching(
        members,
        { companyId: company.id, status: 'active' },
        named && inList(id, named),
        teamId === undefined ? undefined : inTeam,
      ),
    );
  const memberIds = named || teamId !== undefined ? rows.map((row) => row.id) : undefined;
  const rota = await loadRota(db, company, range, memberIds);
  const holidays = await loadHolidays(db, company.id, {
    from: addDays(range.from, -1),
    to: addDays(range.to, 1),
  });
  const employments = new Map<string, OpenSpan[]>();
  for await (const person of await readPeople(db, company, range, { status: 'active', memberIds }))
    employments.set(person.id, person.employments);

  const wallClock = wallClockOf(company.timeZone);
  function isOnRota(memberId: string, date: LocalDate): boolean {
    const day = wallClock.spanOf({ from: date, to: date });
    return employments.get(memberId)?.some((spell) => isDuring(day, spell)) ?? false;
  }
  return {
    ...rota,
    people: new Map(rows.map((row) => [row.id, row])),
    async *everyone() {
      yield* paced(await sortByName(rows));
    },
    wallClock,
    holidays,
    isOnRota,
    shiftsOf(memberId, date) {
      const blocks = shiftsAmong(rota.published.blocksOf(memberId)(date), date, holidays);
      const isDue =
        blocks.length > 0 && !rota.published.absenceOf(memberId, date) && isOnRota(memberId, date);
      return isDue ? blocks : [];
    },
    canMake: (moves, options) =>
      movesFit(options?.asDraft ? rota.drafted : rota.published, holidays, moves) &&
      moves.every(({ toId, date }) => isOnRota(toId, date)),
  };
}

export async function readTeamId(db: Queryable, member: MemberKey): Promise<string | null> {
  return found(await db.select({ teamId: members.teamId }).from(members).where(isMember(member)))
    .teamId;
}
