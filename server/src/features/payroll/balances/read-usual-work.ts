import { addDays, weekOf, type LocalDate } from '@attendance/domain/calendar';
import { usualWorkOf, type UsualWork } from '@attendance/domain/leave';
import type { CompanyRow, Queryable } from '#db';
import { briefFiguresOf } from '../figures';

const WEEKS = 6;

/** From the whole weeks up to that of a date. */
export async function readUsualWork(
  db: Queryable,
  company: CompanyRow,
  memberIds: readonly string[],
  date: LocalDate,
): Promise<(memberId: string) => UsualWork> {
  const { to } = weekOf(date, 1);
  const usual = new Map<string, UsualWork>();
  const range = { from: addDays(to, 1 - 7 * WEEKS), to };
  for await (const { member, days } of memberIds.length > 0
    ? briefFiguresOf(db, company, range, { memberIds })
    : [])
    usual.set(member.id, usualWorkOf(days));
  return (memberId) => usual.get(memberId) ?? usualWorkOf([]);
}
