import type { Role } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';

export interface MemberKey {
  companyId: string;
  memberId: string;
}

export interface UserCaller {
  userId: string;
  sessionHash: string;
  sessionExpiresAt: Instant;
}

export interface MemberCaller extends UserCaller, MemberKey {
  role: Role;
}

export interface DisplayCaller {
  companyId: string;
  displayId: string;
}

/** What a use case knows of its caller, by its route's access. */
export interface Callers {
  anyone: null;
  user: UserCaller;
  member: MemberCaller;
  manager: MemberCaller;
  display: DisplayCaller;
}
