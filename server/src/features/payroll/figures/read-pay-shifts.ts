import type { EndedSpan } from '@attendance/domain/attendance';
import type { PayShift } from '@attendance/domain/pay';
import type { EndMethod } from '@attendance/domain/shifts';
import { sql } from 'drizzle-orm';
import { memberRead, shifts, type ShiftRow } from '#db';
import { groupByMember } from '../../../lib/group-by';
import {
  isShiftDuring,
  readWholeShifts,
  type ShiftReader,
  type ShiftSlots,
} from '../../clock/shifts';
import { Words } from './words';

/** Each member's shifts, oldest first. */
export type ShiftsByMember<Shift> = (
  ...which: Parameters<ShiftReader<Shift>>
) => Promise<(memberId: string) => Shift[]>;

/** Only what pay and attendance need. */
export type BriefShift = PayShift & EndedSpan;

const readPacked = memberRead((db, which: ShiftSlots) => {
  const { companyId, memberId, id, startAt, endAt, needsReview, endMethod, jobId } = shifts;
  const one = sql`${id}, ' ', ${startAt}, ' ', ${needsReview}, ' ', ifnull(${endAt}, ''), ' ', ifnull(${endMethod}, ''), ' ', ifnull(${jobId}, ''), ' '`;
  const packed = sql<Buffer>`cast(group_concat(${one} separator '') as binary)`;
  return db
    .select({ memberId, count: sql<number>`count(*)`, packed })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(isShiftDuring(which))
    .groupBy(companyId, memberId);
});

/**
 * A person's shifts come as one run of bytes, which is unpacked when their turn comes:
 * as rows that wait for it, they outlive the young heap, and collecting them slows a report by a third.
 */
export const readPayShifts: ShiftsByMember<BriefShift> = async (db, which) => {
  const rows = new Map((await readPacked(db, which)).map((row) => [row.memberId, row]));
  return (memberId) => {
    const row = rows.get(memberId);
    return row ? unpack(new Words(row.packed), row.count) : [];
  };
};

function unpack(words: Words, count: number): BriefShift[] {
  const own: BriefShift[] = [];
  let isInOrder = true;
  for (let previousStart = -Infinity; own.length < count;) {
    const id = words.text() ?? '';
    const startAt = words.number() ?? 0;
    const needsReview = words.number() === 1;
    const endAt = words.number();
    const endMethod = words.text() as EndMethod | null;
    own.push({ id, startAt, endAt, needsReview, endMethod, jobId: words.text() });
    isInOrder &&= startAt > previousStart;
    previousStart = startAt;
  }
  // They come in the key's order, though MySQL does not promise it. Looking is much quicker than sorting.
  return isInOrder ? own : own.sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
}

export const readShiftRows: ShiftsByMember<ShiftRow> = async (db, which) => {
  const rows = groupByMember(await readWholeShifts(db, which));
  return (memberId) => rows.get(memberId) ?? [];
};
