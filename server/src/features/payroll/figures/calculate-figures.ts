import { datesIn, isDuring, type Span } from '@attendance/domain/calendar';
import { calculatePay, sumTotals, type PayCalendar, type PayShift } from '@attendance/domain/pay';
import type { Schedules } from '@attendance/domain/schedules';
import type { CompanyRow } from '#db';
import { lockedPartOf, unlockedPartOf } from '../../company/profile';
import { fromStoredDay } from './locked-days';
import type { DayFigures, MemberFigures } from './member-figures';
import type { MemberRecords } from './read-batch';

type FiguresCalculator = <Shift extends PayShift>(
  records: MemberRecords<Shift>,
) => { figures: MemberFigures<Shift>; hasRow: boolean };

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

  return (records) => {
    const { member, shifts, rates, employments, storedDays } = records;
    const lockedDays = lockedDaysOf(records);
    const days = lockedDates.map(
      (date) => lockedDays.get(date) ?? fromStoredDay({ date }, NO_SHIFTS),
    );

    const locked = through ? { through, days: [...lockedDays.values()] } : undefined;
    const blocksOn = schedules.blocksOf(member.id);
    for (const day of calculatePay(calendar, { shifts, blocksOn, rates, locked })) {
      const absence = schedules.absenceOf(member.id, day.date);
      days.push(Object.assign(day, { absence, locked: false }));
    }

    const wasThereDuring = (span: Span): boolean =>
      employments.some((time) => isDuring(span, time)) ||
      shifts.some((shift) => shift.endAt !== null && isDuring(span, shift));
    const hasRow =
      (unlockedSpan !== null && wasThereDuring(unlockedSpan)) ||
      storedDays.some((day) => day.hasRow && day.date >= range.from) ||
      days.some((day) => day.shifts.length > 0);
    return { figures: { member, days, totals: sumTotals(days), wasThereDuring }, hasRow };
  };
}

function lockedDaysOf<Shift extends PayShift>({
  storedDays,
  shifts,
}: MemberRecords<Shift>): Map<string, DayFigures<Shift>> {
  if (storedDays.length === 0) return new Map();
  const shiftsById = new Map(shifts.map((shift) => [shift.id, shift]));
  return new Map(storedDays.map((day) => [day.date, fromStoredDay(day, shiftsById)]));
}
