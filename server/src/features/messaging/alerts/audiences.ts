import type { AlertKind } from '@attendance/contract';

const MANAGERS_KINDS = ['auto_exit', 'timeout', 'punch_refused', 'request_made'] as const;

export type ManagersKind = (typeof MANAGERS_KINDS)[number];
export type OwnKind = Exclude<AlertKind, typeof OWN_DOING>;

/** The one kind that is no news to the person whom it is about. */
export const OWN_DOING = 'request_made';

export function isForManagers(kind: AlertKind): kind is ManagersKind {
  return (MANAGERS_KINDS as readonly AlertKind[]).includes(kind);
}
