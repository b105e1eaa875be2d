import {
  addDays,
  datesIn,
  type Instant,
  isDuring,
  weekOf,
  type LocalDate,
  type Span,
} from '@attendance/domain/calendar';
import {
  calculatePay,
  payLeaveOn,
  sumTotals,
  type PayCalendar,
  type PayDay,
  type PayLeave,
  type PayShift,
} from '@attendance/domain/pay';
import type { LeaveRecord } from '@attendance/domain/leave';
import { absenceKindOf, type AbsenceKind, type Schedules } from '@attendance/domain/schedules';
import type { CompanyRow } from '#db';
import { lockedPartOf, unlockedPartOf } from '../../company/profile';
import { hasWorkOrPay, type DayFigures, type MemberFigures } from './member-figures';
import type { MemberRecords } from './read-batch';
import { storedDayReader, type StoredDayReader } from './stored/stored-days';

type FiguresCalculator = <Shift extends PayShift>(
  records: MemberRecords<Shift>,
) => { figures: MemberFigures<Shift>; hasRow: boolean };

/** No shift that counts for a day starts this many days after it. */
const BEYOND_ANY_NIGHT = 3;
const NO_SHIFTS = new Map<string, never>();

/** Joins a person's locked days, as stored, to their other days, as the pay rules work them out. */
export function calculatorFor(
  company: CompanyRow,
  calendar: PayCalendar,
  schedules: Schedules,
): FiguresCalculator {
  const { range, wallClock } = calendar;
  const { lockedThrough: through } = company;
  const lockedPart = lockedPartOf(company, range);
  const lockedDates = lockedPart ? datesIn(lockedPart) : [];
  const unlockedPart = unlockedPartOf(company, range);
  const unlockedSpan = unlockedPart && wallClock.spanOf(unlockedPart);
  const lockedStartsBefore = through ? wallClock.startOf(addDays(through, BEYOND_ANY_NIGHT)) : 0;
  const readDay = storedDayReader(wallClock);

  return (records) => {
    const { member, shifts, employments, storedDays } = records;
    const lockedDays = lockedDaysOf(records, readDay, lockedStartsBefore);
    const days = lockedDates.map(
      (date) => lockedDays.get(date) ?? readDay({ date, format: 2 }, NO_SHIFTS),
    );

    const locked = through ? { through, days: [...lockedDays.values()] } : undefined;
    const blocksOn = schedules.blocksOf(member.id);
    const leaveRecordOn = schedules.leaveFinderOf(member.id);
    const approvedOn = (date: LocalDate): LeaveRecord | null => {
      const leave = leaveRecordOn(date);
      return leave?.isApproved ? leave : null;
    };
    const leaveOn = (date: LocalDate): PayLeave | null => {
      const leave = approvedOn(date);
      return leave && payLeaveOn(date, leave, blocksOn);
    };
    const absenceOn = ({ date, leave: taken }: PayDay): AbsenceKind | null => {
      const leave = taken && approvedOn(date);
      return leave && absenceKindOf(leave.type);
    };
    for (const day of calculatePay(calendar, { ...records, blocksOn, leaveOn }, locked))
      days.push(asUnlocked(day, absenceOn(day)));

    const wasThereDuring = (span: Span): boolean =>
      employments.some((time) => isDuring(span, time)) ||
      shifts.some((shift) => shift.endAt !== null && isDuring(span, shift));
    const hasRow =
      (unlockedSpan !== null && wasThereDuring(unlockedSpan)) ||
      storedDays.some((day) => day.hasRow && day.date >= range.from) ||
      days.some(hasWorkOrPay);
    const hasBlocksInWeekOf = (date: LocalDate): boolean =>
      blocksOn(date).length > 0 ||
      schedules.hasBlocksIn(member.id, weekOf(date, calendar.dayOn(date)?.policy.weekStart ?? 1));
    return {
      figures: {
        member,
        days,
        terms: records,
        schedules,
        employments,
        shifts,
        totals: sumTotals(days),
        wasThereDuring,
        hasBlocksInWeekOf,
      },
      hasRow,
    };
  };
}

/** In place, since copying every day, or `Object.assign`, takes a twentieth of a report's time. */
function asUnlocked<Shift>(day: PayDay<Shift>, absence: AbsenceKind | null): DayFigures<Shift> {
  const figures = day as DayFigures<Shift>;
  figures.absence = absence;
  figures.locked = false;
  return figures;
}

function lockedDaysOf<Shift extends PayShift>(
  { storedDays, shifts }: MemberRecords<Shift>,
  readDay: StoredDayReader,
  startsBefore: Instant,
): Map<string, DayFigures<Shift>> {
  if (storedDays.length === 0) return new Map();
  const shiftsById = new Map<string, Shift>();
  if (storedDays.some((day) => day.shifts))
    for (const shift of shifts) if (shift.startAt < startsBefore) shiftsById.set(shift.id, shift);
  return new Map(storedDays.map((day) => [day.date, readDay(day, shiftsById)]));
}
