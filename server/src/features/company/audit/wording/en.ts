import { FORMER_EMPLOYEE } from '@attendance/contract';
import { isUnlocking, type AuditStrings, type EntryFacts } from './audit-strings';
import { fields, words } from './en-fields';

const theirs =
  (thing: string) =>
  ({ who, isOwn }: EntryFacts): string => {
    if (!who) return `the company’s ${thing}`;
    return isOwn ? `their own ${thing}` : `${who}’s ${thing}`;
  };
const named =
  (thing: string) =>
  ({ name }: EntryFacts): string =>
    `the ${thing} ${name}`;
const did =
  (verb: string) =>
  (subject: string): string =>
    `${verb} ${subject}`;

export const en: AuditStrings = {
  locale: 'en-GB',
  formerEmployee: FORMER_EMPLOYEE,
  deletedMember: 'Deleted member',
  server: 'The server',
  unnamedKey: 'Former key',
  key: (name, maker) => `${maker}’s API key “${name}”`,
  sentence: (actor, deed) => `${actor} ${deed}`,
  subjects: {
    wage: theirs('wage'),
    pay_rules: () => 'the pay rules',
    holiday: named('holiday'),
    job: named('job'),
    adjustment: (facts) => `an adjustment to ${theirs('pay')(facts)}`,
    meal_waiver: theirs('meal waiver'),
    timesheet: theirs('hours'),
    approval: (facts) => `the approval of ${theirs('hours')(facts)}`,

    lock: () => 'the lock',
    shift: theirs('shift'),
    request: theirs('request'),
    refused_punch: theirs('refused punch'),
    hours: theirs('working hours'),
    pattern: named('pattern'),
    pattern_days: () => 'a pattern’s days',
    day: theirs('schedule'),
    leave: theirs('leave'),
    leave_type: named('type of leave'),
    balance: theirs('leave balance'),
    yearly_days: theirs('days of leave a year'),
    no_show: theirs('no-show'),
    open_shift: () => 'an open shift',
    cover_request: (facts) =>
      theirs(facts.after?.kind === 'claim' ? 'claim of an open shift' : 'shift swap')(facts),
    unavailability: theirs('unavailability'),
    calendar: theirs('calendar address'),
    balances_csv: () => 'the leave balances',
    member: theirs('record'),
    records: (facts) => `a second record, ${facts.name}, to ${theirs('record')(facts)}`,
    account: theirs('account'),
    team: named('team'),
    supervision: ({ who }) => `${who} as a team’s supervisor`,
    pin: theirs('kiosk PIN'),
    invite: () => 'the invite code',
    company: () => 'the company’s settings',
    zone: named('zone'),
    qr_code: () => 'the static QR code',
    display: named('door display'),
    pairing_code: ({ name }) => `the pairing code of the door display ${name}`,
    api_key: named('API key'),
    report_csv: () => 'the summary CSV',
    payroll_csv: () => 'the payroll CSV',
    payroll_file: () => 'the payroll file',
    payroll_settings: () => 'the payroll file’s settings',
    work_limits: () => 'the limits on working time',
    payroll_name: theirs('name for payroll'),
    workbook: () => 'the Excel workbook',
    timesheets: (facts) => theirs(facts.who ? 'timesheet' : 'timesheets')(facts),
    audit_log: theirs('audit log'),
  },
  verbs: {
    added: did('added'),
    confirmed: did('confirmed'),
    accepted: did('accepted'),
    changed: did('changed'),
    removed: did('removed'),
    set: did('set'),
    imported: did('imported'),
    approved: did('approved'),
    declined: did('declined'),
    cancelled: did('cancelled'),
    dismissed: did('dismissed'),
    voided: did('voided'),
    restored: did('restored'),
    linked: did('linked'),
    renewed: did('renewed'),
    revoked: did('revoked'),
    erased: (subject) => `erased the personal details in ${subject}`,
    downloaded: did('downloaded'),
    joined: () => 'joined the company',
    left: () => 'left the company',
  },
  requested: did('requested'),
  deeds: {
    'company.added': ({ name }) => `created the company ${name}`,
    'company.removed': () => 'deleted the company',
    'company.restored': () => 'restored the company',
    'member.removed': () => 'deleted a member who had no shifts or pay',
    'account.removed': () => 'deleted their account',
    'lock.changed': (facts) => (isUnlocking(facts) ? 'unlocked days' : 'locked days'),
  },
  from: (subject, date) => `${subject} as of ${date}`,
  on: (subject, days) => `${subject} for ${days}`,
  fields,
  words,
  values: {
    none: 'none',
    yes: 'yes',
    no: 'no',
    given: 'set',
    changed: 'changed',
    dayOff: 'off',
    theStart: 'the start',
  },
  duration: (hours, minutes) =>
    [hours && `${hours} h`, (minutes || !hours) && `${minutes} min`].filter(Boolean).join(' '),
  dayOfCycle: (position) => `day ${position}`,
};
