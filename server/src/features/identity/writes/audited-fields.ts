/** How a value is kept and worded. */
export type FieldKind =
  | 'text'
  | 'number'
  | 'money'
  | 'minutes'
  | 'flag'
  | 'word'
  | 'date'
  | 'time'
  | 'instant'
  | 'weekday'
  | 'blocks'
  | 'week'
  | 'cycle'
  /** An object or a list of them, whose own fields are in this table. */
  | 'list'
  /** The id of something that has a name. */
  | 'reference'
  /** It names a member or is free text about them, and is erased with their account. */
  | 'personal'
  /** Only the fact that it changed is kept. */
  | 'withheld';

/** The columns whose changes are recorded. A name means the same in every table. */
export const AUDITED_FIELDS = {
  name: 'text',
  from: 'date',
  to: 'date',
  date: 'date',
  lastDate: 'date',

  displayName: 'personal',
  payrollId: 'personal',
  firstName: 'personal',
  lastName: 'personal',
  email: 'withheld',
  userId: 'withheld',
  role: 'word',
  status: 'word',
  teamId: 'reference',
  hiredOn: 'date',
  leftOn: 'date',
  worksShifts: 'flag',
  worksShiftsFrom: 'date',
  payrollChanges: 'list',
  onPayroll: 'flag',

  jobId: 'reference',
  hourlyRate: 'money',
  monthlySalary: 'money',
  monthlyHours: 'number',
  exempt: 'flag',
  amount: 'money',
  payCycles: 'list',
  frequency: 'word',
  startsOn: 'date',
  approvals: 'word',
  asksConfirmation: 'flag',
  lockedThrough: 'date',
  layout: 'word',
  draft: 'flag',
  companyCode: 'text',
  consultantNo: 'text',
  clientNo: 'text',
  codes: 'text',

  rules: 'list',
  kind: 'word',
  mult: 'number',
  afterMinutes: 'minutes',
  weekdays: 'weekday',
  dayMinutes: 'minutes',
  roundUpMinutes: 'minutes',
  weekStart: 'weekday',
  overnight: 'word',
  graceMinutes: 'minutes',
  roundToMinutes: 'minutes',
  paidBreakMinutes: 'minutes',
  deductScheduledBreaks: 'flag',
  minimumBreaks: 'list',
  minutes: 'minutes',
  meals: 'list',
  overMinutes: 'minutes',
  byMinutes: 'minutes',
  premiums: 'list',
  percent: 'number',
  perHour: 'money',
  start: 'time',
  end: 'time',
  holiday: 'flag',
  group: 'text',
  averageRate: 'flag',
  paidHolidays: 'flag',
  restDayMinutes: 'minutes',
  partMonth: 'word',
  startsAt: 'time',

  patternId: 'reference',
  firstDay: 'date',
  week: 'week',
  cycle: 'cycle',
  blocks: 'blocks',
  withDate: 'date',
  withBlocks: 'blocks',
  needsApproval: 'flag',
  minRestMinutes: 'minutes',
  maxDayMinutes: 'minutes',
  maxWeekMinutes: 'minutes',
  maxDaysInRow: 'number',

  typeId: 'reference',
  pay: 'word',
  counts: 'word',
  sgkCode: 'text',
  accrual: 'list',
  on: 'word',
  steps: 'list',
  afterYears: 'number',
  days: 'number',
  carryOverDays: 'number',
  hours: 'number',
  per: 'number',
  capHours: 'number',
  balance: 'number',
  startAt: 'instant',
  endAt: 'instant',
  punchAt: 'instant',
  needsReview: 'flag',

  timeZone: 'text',
  currency: 'text',
  qrMode: 'word',
  allowQrWithoutLocation: 'flag',
  allowBreaks: 'flag',
  retentionYears: 'number',
  deletedAt: 'instant',
  zoneId: 'reference',
  lat: 'number',
  lng: 'number',
  radiusM: 'number',
  kiosk: 'flag',
  archived: 'flag',

  reason: 'personal',
} satisfies Record<string, FieldKind>;

export type AuditedField = keyof typeof AUDITED_FIELDS;

export type ReferenceField = {
  [Name in AuditedField]: (typeof AUDITED_FIELDS)[Name] extends 'reference' ? Name : never;
}[AuditedField];

/** Keys, secrets, and bookkeeping that follows from the fields above. */
export type UnauditedColumn =
  | 'companyId'
  | 'id'
  | 'memberId'
  | 'revision'
  | 'createdAt'
  | 'inviteCode'
  | 'inviteExpiresAt'
  | 'qrSecret'
  | 'staticQrToken'
  | 'retentionSetAt'
  | 'confirmationAskedThrough'
  | 'termsStamp'
  | 'isNamedByManager'
  | 'isErased'
  | 'isActive'
  | 'claimedAt'
  | 'linkedTo'
  | 'joinedAt'
  | 'admittedAt'
  | 'removedAt'
  | 'inactiveSince'
  | 'inactiveBecause'
  | 'earlierSpells'
  | 'noticeDueAt'
  | 'lockedUntil'
  | 'followsAllTeams'
  | 'pairingCodeHash'
  | 'pairingExpiresAt'
  | 'tokenHash'
  | 'pairedAt'
  | 'lastSeenAt'
  | 'inContactUntil'
  | 'outages'
  | 'salt'
  | 'pinHash'
  | 'setAt';

export function kindOfField(name: string): FieldKind | undefined {
  return (AUDITED_FIELDS as Record<string, FieldKind>)[name];
}
