import type { Permission, Role, Scope } from '@attendance/contract';
import type { Instant, LocalDate } from '@attendance/domain/calendar';

export interface MemberKey {
  companyId: string;
  memberId: string;
}

/** Someone's place in a company, as far as admitting them goes. */
export interface Membership extends MemberKey {
  role: Role;
  leftOn: LocalDate | null;
}

export interface UserCaller {
  userId: string;
  sessionHash: string;
  sessionExpiresAt: Instant;
  /** Set where an API key calls. The account and the member are then its maker's. */
  apiKeyId?: string;
}

/** The members whom a call lists, counts or adds up. */
export interface Reach {
  companyId: string;
  /** Left out, like `memberIds`, for the whole company. */
  teamIds?: string[];
  memberIds?: string[];
  /** Where the caller asked for one team. */
  teamName?: string;
}

export interface MemberCaller extends UserCaller, MemberKey {
  /** For `may`. A use case asks for a permission, and never for a role. */
  role: Role;
  /** That of the route's permission. */
  scope: Scope;
  reach: Reach;
}

export interface DisplayCaller {
  companyId: string;
  displayId: string;
}

/** What a use case knows of its caller, by its route's access. */
export interface Callers extends Record<Permission, MemberCaller> {
  anyone: null;
  user: UserCaller;
  member: MemberCaller;

  display: DisplayCaller;
}

export function hasRole(caller: Callers[keyof Callers]): caller is MemberCaller {
  return caller !== null && 'role' in caller;
}
