import type { LocalDate } from '../calendar';
import { sgkCodeOf, type LeaveType } from '../leave';
import { isEmployedOn, type Employment, type PayDay } from '../pay';

/** Worked, weekly rest, public holiday, paid leave, annual leave, sick, missing, half day. */
export const DAY_CODES = ['N', 'H', 'T', 'İ', 'S', 'R', 'E', 'Y'] as const;

export type DayCode = (typeof DAY_CODES)[number];

export const MAX_PUANTAJ_DAYS = 31;

const SGK_MONTH = 30;
const UNEXCUSED = { sgkCode: '15' };
/** For unpaid leave whose type names no code. */
const SGK_CODES = { sick: '01', leave: '21', absence: UNEXCUSED.sgkCode };

export interface PuantajRow {
  /** Null outside their employment, and where the day is still undecided. */
  codes: (DayCode | null)[];
  sgkDays: number;
  missingDays: number;
  sgkCode: string | null;
}

export interface PuantajTerms {
  /** By pay code. */
  leaveTypes: ReadonlyMap<string, LeaveType>;
  isWholeMonth: boolean;
  today: LocalDate;
}

type Day = PayDay<unknown> & { locked: boolean };

export function puantajRowOf(
  days: readonly Day[],
  employment: Employment | undefined,
  { leaveTypes, isWholeMonth, today }: PuantajTerms,
): PuantajRow {
  const missing: Pick<LeaveType, 'sgkCode'>[] = [];
  let paidDays = 0;
  const codes = days.map((day) => {
    const { date, leave, lines, onPayroll } = day;
    if (!onPayroll || (employment && lines.length === 0 && !isEmployedOn(employment, date)))
      return null;
    const type = leave ? leaveTypes.get(leave.code) : undefined;
    const code = codeOf(day, type, today);
    if (leave?.pay === 'unpaid' && leave.isWholeDay)
      missing.push({ sgkCode: type?.sgkCode ?? SGK_CODES[type?.kind ?? 'leave'] });
    else if (code === 'E') missing.push(UNEXCUSED);
    else paidDays++;
    return code;
  });
  return {
    codes,
    sgkDays: isWholeMonth && paidDays === days.length ? SGK_MONTH : Math.min(paidDays, SGK_MONTH),
    missingDays: missing.length,
    sgkCode: sgkCodeOf(missing),
  };
}

function codeOf(day: Day, type: LeaveType | undefined, today: LocalDate): DayCode | null {
  const { leave, holiday, workedMinutes, dueMinutes } = day;
  const isSick = type?.kind === 'sick';
  if (leave?.pay === 'unpaid' && leave.isWholeDay) return isSick ? 'R' : 'E';
  if (workedMinutes > 0) return leave?.days || isFreedAtNoon(day) ? 'Y' : 'N';
  if (leave?.days || leave?.minutes) {
    if (leave.pay === 'unpaid' || (!leave.isWholeDay && leave.days < 1)) return 'Y';
    if (isSick) return 'R';
    return type?.accrual?.kind === 'yearly' ? 'S' : 'İ';
  }
  if (dueMinutes === 0) return holiday ? 'T' : 'H';
  // Staying away cuts no salary unless a manager says so before the lock.
  if (day.lines.some(({ item }) => item.kind === 'salary')) return day.locked ? 'İ' : null;
  return day.date < today ? 'E' : null;
}

function isFreedAtNoon({ holiday, workedMinutes, scheduledMinutes }: Day): boolean {
  return Boolean(holiday?.startsAt) && workedMinutes < scheduledMinutes;
}
