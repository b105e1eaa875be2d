export const AUDIT_TOPICS = ['pay', 'hours', 'people', 'settings', 'files'] as const;

export type AuditTopic = (typeof AUDIT_TOPICS)[number];

/** What an entry of the audit log can be about. */
export const AUDIT_SUBJECTS = {
  wage: 'pay',
  pay_rules: 'pay',
  holiday: 'pay',
  job: 'pay',
  adjustment: 'pay',
  meal_waiver: 'pay',
  leave_type: 'pay',
  balance: 'pay',
  yearly_days: 'pay',
  lock: 'pay',

  shift: 'hours',
  request: 'hours',
  refused_punch: 'hours',
  approval: 'hours',
  timesheet: 'hours',
  hours: 'hours',
  pattern: 'hours',
  pattern_days: 'hours',
  day: 'hours',
  leave: 'hours',
  no_show: 'hours',
  open_shift: 'hours',
  cover_request: 'hours',
  unavailability: 'hours',

  member: 'people',
  payroll_name: 'people',
  records: 'people',
  account: 'people',
  team: 'people',
  supervision: 'people',
  pin: 'people',
  invite: 'people',
  calendar: 'people',

  company: 'settings',
  zone: 'settings',
  qr_code: 'settings',
  display: 'settings',
  pairing_code: 'settings',
  api_key: 'settings',
  payroll_settings: 'settings',
  work_limits: 'settings',

  report_csv: 'files',
  payroll_csv: 'files',
  payroll_file: 'files',
  balances_csv: 'files',
  workbook: 'files',
  timesheets: 'files',
  audit_log: 'files',
} satisfies Record<string, AuditTopic>;

export type AuditSubject = keyof typeof AUDIT_SUBJECTS;

export type AuditVerb =
  | 'added'
  | 'changed'
  | 'removed'
  | 'set'
  | 'imported'
  | 'approved'
  | 'confirmed'
  | 'accepted'
  | 'declined'
  | 'cancelled'
  | 'dismissed'
  | 'voided'
  | 'restored'
  | 'linked'
  | 'renewed'
  | 'revoked'
  | 'erased'
  | 'downloaded'
  | 'joined'
  | 'left';

export type AuditAction = `${AuditSubject}.${AuditVerb}`;
