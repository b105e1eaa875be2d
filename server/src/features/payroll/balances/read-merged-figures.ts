import type { DateRange } from '@attendance/domain/calendar';
import { sharedRange } from '@attendance/domain/leave';
import type { PayShift } from '@attendance/domain/pay';
import { inList, matching, members, type CompanyRow, type Queryable } from '#db';
import { lockedPartOf } from '../../company/profile';
import { briefFiguresOf, type MemberFigures } from '../figures';

/**
 * A merge moves someone's leave to the row that is kept, but locked days stay with the row that
 * they were locked under. These are those rows' figures, for the people who have leave in them.
 */
export async function* readMergedFigures(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  leaveByMember: ReadonlyMap<string, readonly DateRange[]>,
): AsyncGenerator<{ keptId: string; figures: MemberFigures<PayShift> }> {
  const locked = lockedPartOf(company, range);
  if (!locked) return;
  const takers = [...leaveByMember].flatMap(([memberId, leave]) =>
    leave.some((dates) => sharedRange(dates, locked)) ? memberId : [],
  );
  if (takers.length === 0) return;

  const merged = await db
    .select({ id: members.id, keptId: members.linkedTo })
    .from(members)
    .where(matching(members, { companyId: company.id }, inList(members.linkedTo, takers)));
  for (const { id, keptId } of merged)
    for await (const figures of briefFiguresOf(db, company, locked, { memberIds: [id] }))
      if (keptId) yield { keptId, figures };
}
