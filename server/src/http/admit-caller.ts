import { hash } from 'node:crypto';
import { isOpenToKeys, may, scopeOf, type Access } from '@attendance/contract';
import { hasRole, type Callers, type MemberCaller } from '../callers';
import { findSession } from '../features/identity/sign-in';
import { findDisplay } from '../features/clock/displays';
import { reachOf } from '../features/company/teams';
import { findCurrentMembership } from '../features/people/employment';
import { Refusal } from '../refusal';
import type { Services } from '../services';
import { findKey, isKeyToken } from '../features/identity/api-keys';

export function tokenIn(authorization = ''): string {
  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Refusal('unauthenticated');
  return token;
}

export async function admitCaller(
  services: Services,
  access: Access,
  authorization?: string,
): Promise<Callers[Access]> {
  if (access === 'anyone') return null;

  const token = tokenIn(authorization);
  if (isKeyToken(token)) return admitKey(services, access, token);

  const session = await findSession(services, token);
  if (!session) {
    const display = await findDisplay(services.db, token);
    if (display && access === 'display') return display;
    throw new Refusal(display ? 'forbidden' : 'unauthenticated');
  }
  const { caller: user } = session;
  if (access === 'user') return user;
  if (access === 'display') throw new Refusal('forbidden');

  const membership = await findCurrentMembership(services, user.userId, session.membership);
  const scope = membership && (access === 'member' ? 'own' : scopeOf(membership.role, access));
  if (!scope) throw new Refusal('forbidden');
  const reach = await reachOf(services.db, membership, scope);
  return Object.assign({ scope, reach }, user, membership);
}

/** A digest of what a caller's answers depend on: their company, their role and their teams. */
export function standingOf(caller: Callers[Access]): string {
  const parts = hasRole(caller) && [
    caller.companyId,
    caller.role,
    caller.reach.teamIds?.toSorted(),
  ];
  return hash('sha256', JSON.stringify(parts)).slice(0, 16);
}

/** For work or an answer that has waited, during which its caller may have been removed or demoted. */
export async function admitAgain(
  services: Services,
  access: Access,
  authorization: string | undefined,
  standing: string | undefined,
): Promise<Callers[Access]> {
  const caller = await admitCaller(services, access, authorization);
  if (standingOf(caller) !== standing) throw new Refusal('forbidden');
  return caller;
}

async function admitKey(
  services: Services,
  access: Exclude<Access, 'anyone'>,
  token: string,
): Promise<MemberCaller> {
  const key = await findKey(services, token);
  const maker = key && (await findCurrentMembership(services, key.userId));
  if (!key || maker?.memberId !== key.memberId || !may(maker, 'keys.manage'))
    throw new Refusal('unauthenticated');

  const scope = isOpenToKeys(access) && scopeOf(key.role, access);
  if (!scope) throw new Refusal('forbidden');
  return { ...key, scope, reach: await reachOf(services.db, { companyId: key.companyId }, scope) };
}
