import { FORMER_EMPLOYEE } from '@attendance/contract';
import {
  addDays,
  datesIn,
  monthPartsOf,
  type DateRange,
  type Instant,
  type LocalDate,
} from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { goesBeyondOvertime } from '@attendance/domain/timesheets';
import {
  exactKeysOf,
  insertAsMade,
  lockedAttendance,
  lockedFigures,
  matching,
  type RowsInto,
  type CompanyRow,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { loadAttendanceRowMaker } from '../../clock/attendance';
import { briefFiguresOf } from './figures-of';
import { storedDuring } from './locked-days';
import { hasWorkOrPay } from './member-figures';
import { toStoredDay } from './stored/stored-days';
import { toStoredSums } from './stored/stored-sums';

const FIGURES_PER_INSERT = 25;

export interface StoredOutcome {
  lacksRate: boolean;
  lacksOvertimeRate: boolean;
  goesBeyondOvertime: boolean;
  /** The last with a line. */
  lastPaidDate: LocalDate | undefined;
  /** That of the range's last day. */
  nightEndsAt: Instant | null;
}

/** Stores everyone's figures and attendance for days about to be locked, or those of the members named. */
export async function storeFigures(
  tx: Transaction,
  company: CompanyRow,
  range: DateRange,
  now: Instant,
  memberIds?: readonly string[],
): Promise<Map<string, StoredOutcome>> {
  await endAtTheLock(tx, company, memberIds);
  const wallClock = wallClockOf(company.timeZone);
  const outcomes = new Map<string, StoredOutcome>();

  async function store(part: DateRange, into: RowsInto): Promise<void> {
    const [addFigures, addAttendance] = [
      into(lockedFigures, FIGURES_PER_INSERT),
      into(lockedAttendance),
    ];
    const attendanceOf = await loadAttendanceRowMaker(tx, company, part, now);
    const daySpans = datesIn(part).map((date) => wallClock.spanOf({ from: date, to: date }));
    for await (const figures of briefFiguresOf(tx, company, part, { memberIds })) {
      const { id: memberId, displayName, payrollId } = figures.member;
      const wasThere = daySpans.map(figures.wasThereDuring);
      const days = figures.days.map((day, index) =>
        toStoredDay(day, wasThere[index] || hasWorkOrPay(day)),
      );
      const earlier = outcomes.get(memberId);
      outcomes.set(memberId, {
        lacksRate: earlier?.lacksRate || figures.totals.gross === null,
        lacksOvertimeRate: earlier?.lacksOvertimeRate || figures.totals.pay === null,
        goesBeyondOvertime: earlier?.goesBeyondOvertime || goesBeyondOvertime(figures.days),
        lastPaidDate:
          figures.days.findLast(({ lines }) => lines.length > 0)?.date ?? earlier?.lastPaidDate,
        nightEndsAt: figures.days.at(-1)?.nightEndsAt ?? null,
      });
      await addAttendance(attendanceOf(figures));
      if (!days.some((day) => day.hasRow)) continue;
      const { from, to } = part;
      const sums = toStoredSums(figures.days);
      const restDays = days.filter((day) => day.isRestDay).map((day) => day.date);
      await addFigures([
        { companyId: company.id, memberId, from, to, displayName, payrollId, days, sums, restDays },
      ]);
    }
  }
  for (const part of monthPartsOf(range)) await insertAsMade(tx, (into) => store(part, into));
  return outcomes;
}

/** The one change that locked figures allow. */
export async function eraseLockedName(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
): Promise<void> {
  await tx
    .update(lockedFigures)
    .set({ displayName: FORMER_EMPLOYEE, payrollId: null })
    .where(matching(lockedFigures, { companyId, memberId }));
}

/** Unlocking part of a month left rows that run on into days which are now stored anew. */
async function endAtTheLock(
  tx: Transaction,
  { id: companyId, lockedThrough }: CompanyRow,
  memberIds?: readonly string[],
): Promise<void> {
  if (!lockedThrough) return;
  const dayAfter = addDays(lockedThrough, 1);
  const runsOn = storedDuring(companyId, { from: dayAfter, to: dayAfter }, memberIds);
  for (const isThem of await exactKeysOf(tx, lockedFigures, runsOn))
    await tx.update(lockedFigures).set({ to: lockedThrough, sums: null }).where(isThem);
}
