import { isLong, type Route } from '@attendance/contract';
import { hasRole, type Callers } from '../callers';
import type { Database } from '../db';
import { readIsLarge, type LaneName } from '../pacing/gate';

/** A staff list of a few hundred people. */
const SMALL_UPLOAD = 32 * 1024;

type Caller = Callers[keyof Callers];

const reachesOthers = (caller: NonNullable<Caller>): boolean =>
  hasRole(caller) ? caller.scope !== 'own' : 'displayId' in caller;

/**
 * Whose turn at the gate a call takes, if it needs one. A call that can reach other people's
 * records does unless its route is declared `light`, so a route cannot forget to ask.
 */
export function gateOwnerOf(route: Route, caller: Caller): string | undefined {
  if (!caller || route.light || !(isLong(route) || reachesOthers(caller))) return undefined;
  return 'companyId' in caller ? caller.companyId : caller.userId;
}

export async function chooseLane(
  db: Database,
  route: Route,
  caller: NonNullable<Caller>,
  { query, uploadSize = 0 }: { query: unknown; uploadSize?: number },
): Promise<LaneName> {
  if (uploadSize > SMALL_UPLOAD) return 'long';
  const { memberId, memberIds }: { memberId?: string; memberIds?: string[] } = query ?? {};
  if (memberId || memberIds || !reachesOthers(caller) || !('companyId' in caller)) return 'small';
  if (!(await readIsLarge(db, caller.companyId))) return 'small';
  return isLong(route) ? 'long' : 'lists';
}
