import type { Instant } from '@attendance/domain/calendar';
import { and } from 'drizzle-orm';
import {
  inList,
  insertAll,
  prepared,
  presencePings,
  shiftHistory,
  shifts,
  type ShiftRow,
  type Slots,
  type Transaction,
} from '#db';
import { raiseAlerts } from '../../messaging/alerts';
import { isRecording } from '../../identity/writes';
import { recordCorrections } from './record-corrections';
import type { Timecard } from './timecard';

const CHANGEABLE = [
  shifts.zoneId,
  shifts.jobId,
  shifts.startAt,
  shifts.endAt,
  shifts.startMethod,
  shifts.endMethod,
  shifts.flags,
  shifts.needsReview,
  shifts.voided,
  shifts.revision,
];

const deletePingsOf = prepared((db, { companyIds, shiftIds }: Slots<'companyIds' | 'shiftIds'>) =>
  db
    .delete(presencePings)
    .where(
      and(inList(presencePings.companyId, companyIds), inList(presencePings.shiftId, shiftIds)),
    ),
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
  await insertAll(tx, shifts, changed, CHANGEABLE);
  await insertAll(tx, shifts, added);
  await insertAll(tx, shiftHistory, history);
  if (isRecording(tx)) for (const card of cards) recordCorrections(tx, card);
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
  await deletePingsOf(tx, {
    companyIds: ended.map((shift) => shift.companyId),
    shiftIds: ended.map((shift) => shift.id),
  });
}
