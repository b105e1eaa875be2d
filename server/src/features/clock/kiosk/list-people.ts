import type { KioskPerson } from '@attendance/contract';
import { foldText } from '@attendance/domain/typed';
import { eq, isNotNull } from 'drizzle-orm';
import { kioskPins, matching, members, type MemberRow, type Queryable } from '#db';
import type { UseCase } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { readKiosk } from './read-kiosk';

type PinHolder = Pick<MemberRow, 'id' | 'displayName' | 'payrollId'> & { hasPin: boolean };

const HINT_LENGTH = 4;

export const listPins: UseCase<'listPins'> = async ({ db }, { caller, query }) => {
  const people = await readActivePeople(db, caller.companyId, query.memberId);
  return { items: people.map(({ id, hasPin }) => ({ memberId: id, hasPin })) };
};

export const listKioskPeople: UseCase<'listKioskPeople'> = async ({ db }, { caller }) => {
  await readKiosk(db, caller);
  const people = await readActivePeople(db, caller.companyId);
  return { items: tellNamesakesApart(people.filter(({ hasPin }) => hasPin)) };
};

export function readActivePeople(
  db: Queryable,
  companyId: string,
  onlyId?: string,
): Promise<PinHolder[]> {
  const { id, displayName, payrollId } = members;
  return db
    .select({ id, displayName, payrollId, hasPin: isNotNull(kioskPins.memberId).mapWith(Boolean) })
    .from(members)
    .leftJoin(kioskPins, matching(kioskPins, { companyId, memberId: id }))
    .where(matching(members, { companyId, status: 'active' }, onlyId ? eq(id, onlyId) : undefined));
}

export function tellNamesakesApart(people: PinHolder[]): KioskPerson[] {
  const bearers = groupBy(people, ({ displayName }) => foldText(displayName));
  return [...bearers.values()].flatMap((namesakes) =>
    namesakes.map(({ id, displayName, payrollId }) => ({
      id,
      displayName,
      hint: namesakes.length > 1 ? payrollId?.slice(-HINT_LENGTH) : undefined,
    })),
  );
}
