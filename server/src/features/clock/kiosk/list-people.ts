import { rolesThatMay, type KioskPerson } from '@attendance/contract';
import { toIso } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { foldText } from '@attendance/domain/typed';
import { eq, isNotNull } from 'drizzle-orm';
import {
  inList,
  kioskPins,
  matching,
  members,
  readCompany,
  type MemberRow,
  type Queryable,
} from '#db';
import type { UseCase } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { firstByName } from '../../company/memberships';
import { loadJobBlocks } from '../../scheduling/schedules';
import { loadBreakSetting } from '../../terms/pay-rules';
import { loadJobChoices } from '../../terms/rates';
import { readKiosk } from './read-kiosk';

type PinHolder = Pick<MemberRow, 'id' | 'displayName' | 'payrollId' | 'joinedAt'> & {
  hasPin: boolean;
};

const HINT_LENGTH = 4;

export const listPins: UseCase<'listPins'> = async ({ db }, { caller, query }) => {
  const { memberId, limit, show } = query;
  const everyone = await readActivePeople(db, caller.companyId, memberId);
  const missing = everyone.filter(({ hasPin }) => !hasPin);
  const shown = show === 'missing' ? missing : everyone;
  const people = limit ? await firstByName(shown, limit) : shown;
  return {
    items: people.map(({ id, hasPin }) => ({ memberId: id, hasPin })),
    counts: limit ? { missing: missing.length, everyone: everyone.length } : undefined,
  };
};

export const listKioskPeople: UseCase<'listKioskPeople'> = async ({ db, clock }, { caller }) => {
  const { companyId } = await readKiosk(db, caller);
  const [company, everyone] = await Promise.all([
    readCompany(db, companyId),
    readActivePeople(db, companyId),
  ]);
  const people = tellNamesakesApart(everyone).filter(({ hasPin }) => hasPin);
  const wallClock = wallClockOf(company.timeZone);
  const today = wallClock.dateAt(clock());
  const [jobsOf, allowsBreaksAt] = await Promise.all([
    loadJobChoices(
      db,
      companyId,
      people.map(({ id }) => id),
      today,
    ),
    loadBreakSetting(db, company),
  ]);
  const choosers = [...jobsOf.keys()].map((memberId) => ({ companyId, memberId }));
  const blocksOf = await loadJobBlocks(db, choosers, [clock()]);
  function rotaOf(memberId: string): KioskPerson['rota'] {
    const blocks = blocksOf(memberId, wallClock).filter(({ endAt }) => endAt > clock());
    if (blocks.length === 0) return undefined;
    return blocks.map(({ startAt, endAt, jobId }) => ({
      startAt: toIso(startAt),
      endAt: toIso(endAt),
      jobId,
    }));
  }
  return {
    items: people.map((person) => ({
      ...person,
      jobs: jobsOf.get(person.id),
      rota: rotaOf(person.id),
    })),
    allowBreaks: allowsBreaksAt(clock()),
  };
};

export function readActivePeople(
  db: Queryable,
  companyId: string,
  onlyId?: string,
): Promise<PinHolder[]> {
  const { id, displayName, payrollId, joinedAt } = members;
  return db
    .select({
      id,
      displayName,
      payrollId,
      joinedAt,
      hasPin: isNotNull(kioskPins.memberId).mapWith(Boolean),
    })
    .from(members)
    .leftJoin(kioskPins, matching(kioskPins, { companyId, memberId: id }))
    .where(
      matching(
        members,
        { companyId, status: 'active' },
        inList(members.role, rolesThatMay('shifts.work')),
        onlyId ? eq(id, onlyId) : undefined,
      ),
    );
}

/** Give it everyone, with a PIN or without, so that a person's slip and the kiosk agree. */
export function tellNamesakesApart(people: PinHolder[]): (KioskPerson & { hasPin: boolean })[] {
  const bearers = groupBy(people, ({ displayName }) => foldText(displayName));
  return [...bearers.values()].flatMap((namesakes) => {
    const byEnding = groupBy(namesakes, endOfPayrollId);
    return namesakes
      .toSorted((a, b) => a.joinedAt - b.joinedAt)
      .map((person, index) => {
        const { id, displayName, hasPin, joinedAt } = person;
        const named = { id, displayName, hasPin };
        if (namesakes.length === 1) return named;
        const hint = endOfPayrollId(person);
        if (hint && byEnding.get(hint)?.length === 1) return { ...named, hint };
        return { ...named, hint: `#${index + 1}`, joinedAt: toIso(joinedAt) };
      });
  });
}

const endOfPayrollId = ({ payrollId }: PinHolder): string => payrollId?.slice(-HINT_LENGTH) ?? '';
