import type { AlertKind } from '@attendance/contract';

/** A manager changed their own pay or hours. */
export const OWN_CHANGES = ['own_pay_changed', 'own_hours_changed'] as const;

/** The kinds that are no news to the person whom they are about. */
export const OWN_DOINGS = [
  'cover_requested',
  'open_shift_taken',
  'leave_requested',
  'leave_given_up',
  'request_made',
  'record_claimed',
  'record_taken',
  'old_shift_added',
  ...OWN_CHANGES,
] as const;

const MANAGERS_KINDS = ['auto_exit', 'timeout', 'punch_refused', ...OWN_DOINGS] as const;

/** These go to the person's supervisors instead, if they have any. None may tell of pay. */
const SUPERVISORS_KINDS: AlertKind[] = [
  'cover_requested',
  'open_shift_taken',
  'leave_requested',
  'leave_given_up',
  'auto_exit',
  'timeout',
  'punch_refused',
  'request_made',
];

export type ManagersKind = (typeof MANAGERS_KINDS)[number];
type OwnDoing = (typeof OWN_DOINGS)[number];
export type OwnKind = Exclude<AlertKind, OwnDoing>;

export function isOwnDoing(kind: AlertKind): kind is OwnDoing {
  return (OWN_DOINGS as readonly AlertKind[]).includes(kind);
}

export function isForManagers(kind: AlertKind): kind is ManagersKind {
  return (MANAGERS_KINDS as readonly AlertKind[]).includes(kind);
}

export function isForSupervisors(kind: AlertKind): boolean {
  return SUPERVISORS_KINDS.includes(kind);
}
