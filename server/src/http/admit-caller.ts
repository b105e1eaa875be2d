import type { Access } from '@attendance/contract';
import type { Callers } from '../callers';
import { findSession } from '../features/identity/sign-in';
import { findDisplay } from '../features/clock/displays';
import { findActiveMembership } from '../features/company/memberships';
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

  const membership = await findActiveMembership(services, user.userId);
  if (membership && (access === 'member' || access === membership.role))
    return Object.assign({}, user, membership);
  throw new Refusal('forbidden');
}
