import type { Route } from '@attendance/contract';
import type { MemberCaller } from '../callers';
import type { Queryable } from '../db';
import { assertInReach } from '../features/company/memberships';
import { narrowedToTeam } from '../features/company/teams';

type RequestParts = Record<'params' | 'query' | 'body', unknown>;

/** Narrows the caller's reach to the query's `teamId`, and refuses a call that names a member beyond it. */
export async function confineCaller(
  db: Queryable,
  admitted: MemberCaller,
  { path }: Route,
  { params, query, body }: RequestParts,
): Promise<MemberCaller> {
  // Whether a stranger's id is 403 or 404 takes a query, which `memberInView` makes.
  if (admitted.scope === 'own') return admitted;

  const { teamId }: { teamId?: string } = query ?? {};
  const caller = teamId
    ? { ...admitted, reach: await narrowedToTeam(db, admitted.reach, teamId) }
    : admitted;
  if (!caller.reach.memberIds) return caller;

  const { id }: { id?: string } = params ?? {};
  const inPath = path.startsWith('/members/:id') && { memberId: id };
  for (const memberId of memberIdsIn([inPath, params, query, body]))
    assertInReach(caller, memberId);
  return caller;
}

function memberIdsIn(value: unknown): string[] {
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([key, inner]) =>
    key === 'memberId' || key === 'memberIds' ? (inner ?? []) : memberIdsIn(inner),
  );
}
