import { ROLES, type Role } from './membership';

/** Whose records a permission covers. `teams` are those that one supervises, less oneself. */
export type Scope = 'own' | 'teams' | 'own_and_teams' | 'company';

const SCOPES = {
  /** What everyone in a company is shown: its zones, rules, holidays and messages. */
  'company.read': { employee: 'own', supervisor: 'own', accountant: 'own', manager: 'own' },
  /** Punch, and ask for one's hours to be put right. */
  'shifts.work': { employee: 'own', supervisor: 'own', manager: 'own' },
  /** Correct shifts and decide requests, and be alerted to both. */
  'shifts.review': { supervisor: 'teams', manager: 'company' },
  'timesheets.read': {
    employee: 'own',
    supervisor: 'own_and_teams',
    accountant: 'company',
    manager: 'company',
  },
  'reports.read': { supervisor: 'own_and_teams', accountant: 'company', manager: 'company' },
  'live.read': { supervisor: 'own_and_teams', manager: 'company' },
  'rota.read': { supervisor: 'own_and_teams', manager: 'company' },
  /** Ask for leave, or take it back. Entered by someone who may decide it, it is approved. */
  'leave.enter': { employee: 'own', supervisor: 'own_and_teams', manager: 'company' },
  /** See open shifts, say when one cannot work, and turn a swap down. */
  'cover.arrange': { employee: 'own', supervisor: 'own_and_teams', manager: 'company' },
  /** Change single days, and decide leave. */
  'rota.change': { supervisor: 'teams', manager: 'company' },
  /** Weekly hours and patterns. */
  'hours.manage': { manager: 'company' },
  /** Whatever a route's own permission is, money beyond this one's scope is null in its reply. */
  'pay.read': { employee: 'own', supervisor: 'own', accountant: 'company', manager: 'company' },
  /** Wages, pay rules and holidays. */
  'pay.manage': { manager: 'company' },
  /** The company's files, and the history of its lock. */
  'payroll.read': { accountant: 'company', manager: 'company' },
  'payroll.lock': { manager: 'company' },
  'teams.read': { supervisor: 'teams', accountant: 'company', manager: 'company' },
  'members.read': { supervisor: 'own_and_teams', manager: 'company' },
  /** Members, teams, invites and PINs. */
  'members.manage': { manager: 'company' },
  /** Announce, and answer issues. */
  'messages.manage': { manager: 'company' },
  /** Settings, zones, QR codes and displays. */
  'company.manage': { manager: 'company' },
  'company.delete': { manager: 'company' },
  'roles.manage': { manager: 'company' },
  'keys.manage': { manager: 'company' },
} satisfies Record<string, Partial<Record<Role, Scope>>>;

export type Permission = keyof typeof SCOPES;

/** What an API key may not do, whatever its role. */
const FOR_PEOPLE_ONLY: Permission[] = [
  'shifts.work',
  'roles.manage',
  'keys.manage',
  'company.delete',
];

/** A key has no account or records of its own, so it calls only routes that ask for a permission. */
export function isOpenToKeys(access: string): access is Permission {
  return access in SCOPES && !FOR_PEOPLE_ONLY.includes(access as Permission);
}

/** Whoever acts with a role. One that is no member has no records of its own. */
export interface RoleHolder {
  role: Role;
  memberId?: string;
}

export function scopeOf(role: Role, permission: Permission): Scope | undefined {
  const scopes: Partial<Record<Role, Scope>> = SCOPES[permission];
  return scopes[role];
}

export function rolesThatMay(permission: Permission): Role[] {
  return ROLES.filter((role) => scopeOf(role, permission));
}

/** @param about A member whom the holder can see. Without one: whether they may for anyone at all. */
export function may(holder: RoleHolder, permission: Permission, about?: string): boolean {
  const scope = scopeOf(holder.role, permission);
  if (!scope || !about) return Boolean(scope);
  return scope !== (about === holder.memberId ? 'teams' : 'own');
}
