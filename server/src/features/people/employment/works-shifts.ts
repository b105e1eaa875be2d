import { may } from '@attendance/contract';
import type { Instant, LocalDate } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, gt, gte, isNull, or, sql, type SQL } from 'drizzle-orm';
import {
  deleteExactly,
  employments,
  inList,
  insertAll,
  matching,
  members,
  type CompanyRow,
  type MemberRow,
  type Transaction,
} from '#db';
import { invalidInput } from '../../../refusal';
import { assertUnlocked } from '../../company/profile';

type Worker = Pick<MemberRow, 'id' | 'joinedAt'>;

function isTheirs(companyId: string, people: readonly Worker[]): SQL | undefined {
  return matching(
    employments,
    { companyId },
    inList(
      employments.memberId,
      people.map(({ id }) => id),
    ),
  );
}

/** From this time on, or from when they were added if that is later, they are due at work. */
export async function openEmployments(
  tx: Transaction,
  companyId: string,
  people: readonly Worker[],
  at: Instant,
): Promise<void> {
  const lastsUntilThen = and(
    isTheirs(companyId, people),
    or(isNull(employments.endAt), gte(employments.endAt, at)),
  );
  const running = await tx
    .select({ id: employments.memberId })
    .from(employments)
    .where(lastsUntilThen);
  await tx.update(employments).set({ endAt: null }).where(lastsUntilThen);
  const continued = new Set(running.map(({ id }) => id));
  const starts = people
    .filter(({ id }) => !continued.has(id))
    .map(({ id, joinedAt }) => ({
      companyId,
      memberId: id,
      startAt: Math.max(at, joinedAt),
      endAt: null,
    }));
  await insertAll(tx, employments, starts, [employments.endAt]);
}

export async function closeEmployments(
  tx: Transaction,
  companyId: string,
  people: readonly Worker[],
  at: Instant,
): Promise<void> {
  const theirs = isTheirs(companyId, people);
  await deleteExactly(tx, employments, and(theirs, gt(employments.startAt, at)));
  await tx
    .update(employments)
    // Never an empty span, so that even the briefest stay has its row in the month's report.
    .set({ endAt: sql`greatest(${employments.startAt} + 1, ${at})` })
    .where(and(theirs, or(isNull(employments.endAt), gt(employments.endAt, at))));
}

/** It takes the place of whatever was set for that day or later. Lock the company and the members first. */
export async function setWorksShifts(
  tx: Transaction,
  company: CompanyRow,
  rows: readonly MemberRow[],
  { worksShifts, from }: { worksShifts: boolean; from: LocalDate },
): Promise<void> {
  const changing = rows.filter(
    (row) => row.worksShifts !== worksShifts || from < (row.worksShiftsFrom ?? from),
  );
  if (changing.length === 0) return;
  assertUnlocked(company, from);
  if (worksShifts && changing.some((row) => !may(row, 'shifts.work'))) {
    const message = 'An accountant works no shifts';
    throw invalidInput({ field: 'worksShifts', reason: 'accountant_on_rota', message });
  }
  await tx
    .update(members)
    .set({ worksShifts, worksShiftsFrom: from })
    .where(
      matching(
        members,
        { companyId: company.id },
        inList(
          members.id,
          changing.map(({ id }) => id),
        ),
      ),
    );

  const at = wallClockOf(company.timeZone).startOf(from);
  const affected = changing.filter(({ status }) => status === 'active' || !worksShifts);
  await deleteExactly(
    tx,
    employments,
    and(isTheirs(company.id, affected), gte(employments.startAt, at)),
  );
  await (worksShifts ? openEmployments : closeEmployments)(tx, company.id, affected, at);
}
