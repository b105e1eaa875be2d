export const ROLES = ['manager', 'employee', 'supervisor', 'accountant'] as const;
export const MEMBER_STATUSES = ['active', 'removed'] as const;

export type Role = (typeof ROLES)[number];
export type MemberStatus = (typeof MEMBER_STATUSES)[number];

/** The name of a member whose account was deleted. The app shows it in the reader's language. */
export const FORMER_EMPLOYEE = 'Former employee';
