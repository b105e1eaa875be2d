import type { StoredDay, StoredLine } from './stored-day';

// A form is a day or a line without what changes from one to the next. Each field is named below,
// since a loop over their names is several times slower.

type OwnOfDay =
  'date' | 'blocks' | 'adjustments' | 'shifts' | 'workedMinutes' | 'overtimeMinutes' | 'payLines';
type OwnOfLine = 'minutes' | 'workedMinutes' | 'cents';
type OfFirstFormat = 'lines' | 'pay' | 'ordinaryMinutes' | 'shiftsToReview';

/** With every field named, so that a new one cannot be forgotten. */
type Whole<Shape> = { [Name in keyof Required<Shape>]: Shape[Name] };

type DayForm = Omit<StoredDay, OwnOfDay | OfFirstFormat>;
type LineForm = Omit<StoredLine, OwnOfLine>;

export function formOfDay(day: StoredDay): DayForm {
  return dayInForm(day, {} as Pick<StoredDay, OwnOfDay>);
}

export function formOfLine(line: StoredLine): LineForm {
  return lineInForm(line, {});
}

export function dayInForm(
  form: DayForm,
  own: Pick<StoredDay, OwnOfDay>,
): Whole<Omit<StoredDay, OfFirstFormat>> {
  return {
    date: own.date,
    blocks: own.blocks,
    adjustments: own.adjustments,
    shifts: own.shifts,
    workedMinutes: own.workedMinutes,
    overtimeMinutes: own.overtimeMinutes,
    payLines: own.payLines,
    format: form.format,
    hasRow: form.hasRow,
    holiday: form.holiday,
    absence: form.absence,
    scheduledMinutes: form.scheduledMinutes,
    dueMinutes: form.dueMinutes,
    hourlyRate: form.hourlyRate,
    nightEndsAt: form.nightEndsAt,
    leave: form.leave,
    missedMeal: form.missedMeal,
    isRestDay: form.isRestDay,
    onPayroll: form.onPayroll,
    settlesWeek: form.settlesWeek,
  };
}

export function lineInForm(form: LineForm, own: Pick<StoredLine, OwnOfLine>): Whole<StoredLine> {
  return {
    minutes: own.minutes,
    workedMinutes: own.workedMinutes,
    cents: own.cents,
    kind: form.kind,
    code: form.code,
    factor: form.factor,
    name: form.name,
    rule: form.rule,
    job: form.job,
    rate: form.rate,
    rateHours: form.rateHours,
    unpriced: form.unpriced,
    basis: form.basis,
  };
}

export function areDaysAlike(a: DayForm, b: DayForm): boolean {
  return (
    a.scheduledMinutes === b.scheduledMinutes &&
    a.dueMinutes === b.dueMinutes &&
    a.settlesWeek === b.settlesWeek &&
    a.isRestDay === b.isRestDay &&
    a.nightEndsAt === b.nightEndsAt &&
    a.hasRow === b.hasRow &&
    a.absence === b.absence &&
    a.hourlyRate === b.hourlyRate &&
    a.onPayroll === b.onPayroll &&
    isSame(a.holiday, b.holiday) &&
    isSame(a.leave, b.leave) &&
    isSame(a.missedMeal, b.missedMeal)
  );
}

export function areLinesAlike(a: LineForm, b: LineForm): boolean {
  return (
    a.kind === b.kind &&
    a.code === b.code &&
    a.factor === b.factor &&
    a.name === b.name &&
    a.rate === b.rate &&
    a.rateHours === b.rateHours &&
    a.unpriced === b.unpriced &&
    isSame(a.rule, b.rule) &&
    isSame(a.job, b.job) &&
    isSame(a.basis, b.basis)
  );
}

/** For what JSON can hold. `isDeepStrictEqual` is too slow to ask of every day. */
export function isSame(a: unknown, b: unknown): boolean {
  return a === b || (isObject(a) && isObject(b) && haveSameContents(a, b));
}

function isObject(value: unknown): value is Record<string, unknown> {
  return typeof value === 'object' && value !== null;
}

function haveSameContents(a: Record<string, unknown>, b: Record<string, unknown>): boolean {
  if (Array.isArray(a) && Array.isArray(b)) {
    for (let index = 0; index < a.length; index++) if (!isSame(a[index], b[index])) return false;
    return a.length === b.length;
  }
  let unmatched = 0;
  // Not `for in`, which can make V8 recompile this hundreds of times in one lock.
  for (const key of Object.keys(a)) {
    if (!isSame(a[key], b[key])) return false;
    if (a[key] !== undefined) unmatched++;
  }
  for (const value of Object.values(b)) if (value !== undefined) unmatched--;
  return unmatched === 0;
}
