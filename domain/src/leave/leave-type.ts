import { foldText } from '../typed';
import type { Accrual } from './accrual';

/** Under `payroll` the hours are passed on, with no amount and no cut in salary. */
export const LEAVE_PAY_MODES = ['paid', 'unpaid', 'payroll'] as const;
export const LEAVE_COUNTS = ['working_days', 'calendar_days'] as const;

/** Sickness is reported whatever its balance. An absence is unexcused, so nobody asks for it. */
export const LEAVE_KINDS = ['leave', 'sick', 'absence'] as const;
export type LeaveKind = (typeof LEAVE_KINDS)[number];

export interface LeaveType {
  id: string;
  name: string;
  /** What payroll and locked days know it by, so it never changes. */
  code: string;
  kind: LeaveKind;
  pay: (typeof LEAVE_PAY_MODES)[number];
  counts: (typeof LEAVE_COUNTS)[number];
  accrual: Accrual | null;
  /** Why a day is missing, as Türkiye's social security numbers it. */
  sgkCode: string | null;
  archived: boolean;
}

const standardType = (kind: LeaveKind, name: string): LeaveType => ({
  id: kind,
  name,
  code: kind,
  kind,
  pay: 'payroll',
  counts: 'working_days',
  accrual: null,
  sgkCode: null,
  archived: false,
});

/** Every company has these two, and stores one only once it changes it. */
export const STANDARD_LEAVE_TYPES = {
  leave: standardType('leave', 'Leave'),
  sick: standardType('sick', 'Sick'),
};

export function isStandardType(id: string): id is keyof typeof STANDARD_LEAVE_TYPES {
  return id === 'leave' || id === 'sick';
}

/** Undefined while it has a standard name, which each reader sees in their own language. */
export function givenNameOf({ id, name }: Pick<LeaveType, 'id' | 'name'>): string | undefined {
  return isStandardType(id) && STANDARD_LEAVE_TYPES[id].name === name ? undefined : name;
}

/** Beside such a type, the standard one would be a way round its balance or its pay. */
export function takesPlaceOf(standard: LeaveType, own: LeaveType): boolean {
  if (own.archived) return false;
  if (foldText(own.name) === foldText(standard.name)) return true;
  const isEarned = own.accrual !== null && own.accrual.kind !== 'time_account';
  return own.kind === standard.kind && (own.kind === 'sick' || isEarned);
}

export function newLeaveCode(name: string, taken: readonly string[]): string {
  const words = (foldText(name).match(/[a-z0-9]+/g) ?? []).filter((word) => word !== 'leave');
  const stem = ['leave', ...words].join('_').slice(0, 60);
  let code = stem;
  for (let number = 2; taken.includes(code); number++) code = `${stem}_${number}`;
  return code;
}

const SEVERAL_SGK_CODES = '12';

/** The one code for a month's missing days. */
export function sgkCodeOf(types: readonly Pick<LeaveType, 'sgkCode'>[]): string | null {
  const [code = null, another] = new Set(types.flatMap(({ sgkCode }) => sgkCode ?? []));
  return another ? SEVERAL_SGK_CODES : code;
}
