import type { Instant } from '@attendance/domain/calendar';
import { and, inArray } from 'drizzle-orm';
import {
  overwriting,
  presencePings,
  shiftHistory,
  shifts,
  type ShiftRow,
  type Transaction,
} from '../../db';
import { raiseAlerts } from '../alerts';
import type { Timecard } from './timecard';

const takeNewState = overwriting(
  shifts,
  'zoneId',
  'startAt',
  'endAt',
  'startMethod',
  'endMethod',
  'flags',
  'needsReview',
  'voided',
  'revision',
);

export async function saveTimecards(
  tx: Transaction,
  cards: readonly Timecard[],
  now: Instant,
): Promise<void> {
  const unsaved = cards.map((card) => card.unsavedShifts());
  const changed = unsaved.flatMap((card) => card.changed);
  const added = unsaved.flatMap((card) => card.added);
  const history = cards.flatMap((card) => card.history);

  // Changes go first, to close a shift before the next opens. New shifts are a plain insert, so
  // that a second open one breaks the unique key rather than overwriting the first.
  if (changed.length > 0)
    await tx.insert(shifts).values(changed).onDuplicateKeyUpdate(takeNewState);
  if (added.length > 0) await tx.insert(shifts).values(added);
  if (history.length > 0) await tx.insert(shiftHistory).values(history);
  await deletePings(
    tx,
    changed.filter((shift) => shift.endAt !== null || shift.voided),
  );
  await raiseAlerts(
    tx,
    cards.flatMap((card) => card.alerts),
    now,
  );
}

async function deletePings(tx: Transaction, ended: ShiftRow[]): Promise<void> {
  if (ended.length === 0) return;
  const companyIds = [...new Set(ended.map((shift) => shift.companyId))];
  const shiftIds = ended.map((shift) => shift.id);
  await tx
    .delete(presencePings)
    .where(
      and(inArray(presencePings.companyId, companyIds), inArray(presencePings.shiftId, shiftIds)),
    );
}
