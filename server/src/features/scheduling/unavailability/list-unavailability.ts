import type { UnavailableTime } from '@attendance/contract';
import { addDays, LATEST_DATE, type DateRange } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { gte, lte } from 'drizzle-orm';
import {
  inList,
  matching,
  prepared,
  readCompany,
  unavailability,
  type Queryable,
  type Slots,
  type UnavailabilityRow,
} from '#db';
import type { UseCase } from '../../../feature';
import { groupBy } from '../../../lib/group-by';
import { memberInView } from '../../company/memberships';

const readRows = prepared(
  (db, { companyId, memberIds, from, to }: Slots<'companyId' | keyof DateRange, 'memberIds'>) =>
    db
      .select()
      .from(unavailability, { forceIndex: memberIds ? 'by_member' : 'by_end' })
      .where(
        matching(
          unavailability,
          { companyId },
          memberIds && inList(unavailability.memberId, memberIds),
          gte(unavailability.to, from),
          lte(unavailability.from, to),
        ),
      )
      .orderBy(unavailability.from, unavailability.id),
);

export const listUnavailability: UseCase<'listUnavailability'> = async (
  { db, clock },
  { caller, query },
) => {
  const { companyId } = caller;
  const today = wallClockOf((await readCompany(db, companyId)).timeZone).dateAt(clock());
  const { from = today, to = LATEST_DATE, memberId } = query;
  const memberIds = memberId
    ? [(await memberInView(db, caller, memberId)).memberId]
    : caller.reach.memberIds;
  const rows = await readRows(db, { companyId, memberIds, from, to });
  return { items: rows.map(presentUnavailability) };
};

/** By member. It is right for the blocks of the range, whose nights reach into the days around. */
export async function loadUnavailability(
  db: Queryable,
  companyId: string,
  range: DateRange,
  memberIds?: readonly string[],
): Promise<Map<string, UnavailableTime[]>> {
  const [from, to] = [addDays(range.from, -1), addDays(range.to, 1)];
  const rows = await readRows(db, { companyId, memberIds, from, to });
  return groupBy(rows.map(presentUnavailability), ({ memberId }) => memberId);
}

export function presentUnavailability(row: UnavailabilityRow): UnavailableTime {
  return { ...row, to: row.to === LATEST_DATE ? null : row.to };
}
