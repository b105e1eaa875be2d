import type { ShiftRow, Transaction } from '#db';
import { recordRows, type AuditedRow } from '../../identity/writes';
import type { Timecard } from './timecard';

/** Leaves out what the server closed on opening the card, and shifts that only moved with a link. */
export function recordCorrections(tx: Transaction, card: Timecard): void {
  const byHand = card.history.filter(
    ({ actorKind, action }) => actorKind === 'member' && action !== 'moved',
  );
  for (const [shiftId, reason] of new Map(byHand.map((entry) => [entry.shiftId, entry.reason]))) {
    const among = (shifts: readonly ShiftRow[]): AuditedRow[] =>
      shifts.filter(({ id, voided }) => id === shiftId && !voided);
    const after = among(card.shifts).map((shift) => ({ ...shift, reason }));
    // A voided shift has no other side on which to give the reason.
    const before = among(card.stored).map((shift) => (after[0] ? shift : { ...shift, reason }));
    recordRows(tx, 'shift', { key: ['id'], before, after });
  }
}
