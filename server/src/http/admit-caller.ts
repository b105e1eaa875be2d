import type { Access } from '@attendance/contract';
import type { Callers } from '../callers';
import { findSession } from '../features/auth';
import { findActiveMembership } from '../features/members';
import { Refusal } from '../refusal';
import type { Services } from '../services';

export async function admitCaller(
  services: Services,
  access: Access,
  authorization = '',
): Promise<Callers[Access]> {
  if (access === 'anyone') return null;

  const token = /^Bearer (\S+)$/i.exec(authorization)?.[1];
  const user = token && (await findSession(services, token));
  if (!user) throw new Refusal('unauthenticated');
  if (access === 'user') return user;

  const membership = await findActiveMembership(services, user.userId);
  if (membership && (access === 'member' || access === membership.role))
    return { ...user, ...membership };
  throw new Refusal('forbidden');
}
