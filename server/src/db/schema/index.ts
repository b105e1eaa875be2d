// There are no foreign keys, so that the tables can be split by company across servers.

export * from './identity/api-keys';
export * from './identity/sign-in';
export * from './identity/writes';
export * from './company/audit';
export * from './company/companies';
export * from './company/members';
export * from './company/teams';
export * from './company/zones';
export * from './messaging/alerts';
export * from './messaging/messages';
export * from './messaging/pushes';
export * from './terms/jobs';
export * from './terms/pay-terms';
export * from './terms/term-revisions';
export * from './scheduling/schedules';
export * from './clock/attendance';
export * from './clock/displays';
export * from './clock/punches';
export * from './clock/requests';
export * from './clock/shifts';
export * from './payroll/adjustments';
export * from './payroll/lock';
export * from './payroll/payroll-files';
export type * from './payroll/stored-day';
export * from './people/deletions';
