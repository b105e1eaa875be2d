import { scopeOf, type Access } from '@attendance/contract';
import type { Callers } from '../callers';
import { findSession } from '../features/identity/sign-in';
import { findDisplay } from '../features/clock/displays';
import { reachOf } from '../features/company/teams';
import { findCurrentMembership } from '../features/people/employment';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export async function admitCaller(
  services: Services,
  access: Access,
  authorization = '',
): Promise<Callers[Access]> {
  if (access === 'anyone') return null;

  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  if (!token) throw new Refusal('unauthenticated');

  const user = await findSession(services, token);
  if (!user) {
    const display = await findDisplay(services.db, token);
    if (display && access === 'display') return display;
    throw new Refusal(display ? 'forbidden' : 'unauthenticated');
  }
  if (access === 'user') return user;
  if (access === 'display') throw new Refusal('forbidden');

  const membership = await findCurrentMembership(services, user.userId);
  const scope = membership && (access === 'member' ? 'own' : scopeOf(membership.role, access));
  if (!scope) throw new Refusal('forbidden');
  const reach = await reachOf(services.db, membership, scope);
  return Object.assign({ scope, reach }, user, membership);
}
