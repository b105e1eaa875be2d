import type { EndedSpan } from '@attendance/domain/attendance';
import type { Instant } from '@attendance/domain/calendar';
import type { PayShift } from '@attendance/domain/pay';
import type { EndMethod } from '@attendance/domain/shifts';
import { sql } from 'drizzle-orm';
import { memberRead, shifts, type ShiftRow } from '#db';
import { Fault } from '../../../fault';
import { groupByMember } from '../../../lib/group-by';
import {
  isShiftDuring,
  readWholeShifts,
  type ShiftReader,
  type ShiftSlots,
} from '../../clock/shifts';

/** Each member's shifts, oldest first. */
export type ShiftsByMember<Shift> = (
  ...which: Parameters<ShiftReader<Shift>>
) => Promise<(memberId: string) => Shift[]>;

/** Only what pay and attendance need. */
export type BriefShift = PayShift & EndedSpan;

type PackedShift = [
  id: string,
  startAt: Instant,
  length: number | null,
  needsReview: 0 | 1,
  endMethod: EndMethod | '',
  jobId: string,
];

const readPacked = memberRead((db, which: ShiftSlots) => {
  const { companyId, memberId, id, startAt, endAt, needsReview, endMethod, jobId } = shifts;
  const one = sql`'["', ${id}, '",', ${startAt}, ',', ifnull(${endAt} - ${startAt}, 'null'), ',', ${needsReview}, ',"', ifnull(${endMethod}, ''), '","', ifnull(${jobId}, ''), '"]'`;
  return db
    .select({ memberId, count: sql<number>`count(*)`, packed: sql<string>`group_concat(${one})` })
    .from(shifts, { forceIndex: 'PRIMARY' })
    .where(isShiftDuring(which))
    .groupBy(companyId, memberId);
});

/**
 * A person's shifts come as one text, which is unpacked when their turn comes:
 * as rows that wait for it, they outlive the young heap, and collecting them slows a report by a third.
 */
export const readPayShifts: ShiftsByMember<BriefShift> = async (db, which) => {
  const rows = new Map((await readPacked(db, which)).map((row) => [row.memberId, row]));
  return (memberId) => {
    const { count = 0, packed = '' } = rows.get(memberId) ?? {};
    const unpacked: PackedShift[] = JSON.parse(`[${packed}]`);
    if (unpacked.length !== count) throw new Fault("MySQL cut a person's shifts short");
    const own = unpacked.map((shift) => ({
      id: shift[0],
      startAt: shift[1],
      endAt: shift[2] === null ? null : shift[1] + shift[2],
      needsReview: shift[3] === 1,
      endMethod: shift[4] || null,
      jobId: shift[5] || null,
    }));
    // They come in the key's order, though MySQL does not promise it. Looking is much quicker than sorting.
    const isInOrder = own.every(
      ({ startAt }, index) => index === 0 || startAt > Number(own[index - 1]?.startAt),
    );
    return isInOrder ? own : own.sort((a, b) => a.startAt - b.startAt || (a.id < b.id ? -1 : 1));
  };
};

export const readShiftRows: ShiftsByMember<ShiftRow> = async (db, which) => {
  const rows = groupByMember(await readWholeShifts(db, which));
  return (memberId) => rows.get(memberId) ?? [];
};
