import { daysAfterMoves, type ShiftMove } from '@attendance/domain/schedules';
import type { CompanyRow, Transaction } from '#db';
import { publishDays, saveDrafts, type Publishing, type Rota } from '../schedules';

/** Call it with the company locked. Drafts of those days move too, or publishing them would undo it. */
export async function publishMoves(
  tx: Transaction,
  company: CompanyRow,
  { published, drafted, drafts }: Rota,
  moves: readonly ShiftMove[],
  telling: Publishing,
): Promise<void> {
  await publishDays(tx, company, daysAfterMoves(published, moves), telling);
  const redrafted = daysAfterMoves(drafted, moves).filter((day) =>
    drafts.some(({ memberId, date }) => memberId === day.memberId && date === day.date),
  );
  await saveDrafts(tx, company, redrafted);
}
