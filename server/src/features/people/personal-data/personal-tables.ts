import { and, eq, inArray, type SQL } from 'drizzle-orm';
import type { MySqlColumn, MySqlTable } from 'drizzle-orm/mysql-core';
import * as schema from '../../../db/schema';

type Schema = typeof schema;
type TableName = {
  [Name in keyof Schema]: Schema[Name] extends MySqlTable ? Name : never;
}[keyof Schema];

interface Treatment<Column> {
  /** The column that says whose a row is: a member's id in a company's table, else an account's. */
  owner: Column;
  /** A second member whom a row names. Their download has it too, and linking follows them. */
  sharedWith?: { owner: Column; erase: 'nothing' | Column[] };
  /** What deleting the account does: the rows go, they stay, or they stay with these columns emptied. */
  erase: 'rows' | 'nothing' | Column[];
  /** What linking two members does. By default rows move, and where both have one the kept member's wins. */
  link?: 'all_or_none' | 'elsewhere';
  /** Deleting a member who was added by mistake only erases these rows, as `erase` says. */
  outlivesMember?: true;
  /** Left out of the person's download. */
  secrets?: Column[];
}

/**
 * What every table holds on a person, or null for nothing. Erasure, the download and linking all
 * work from this list, and a new table does not compile until it is here.
 */
const TREATMENTS: {
  [Name in TableName]: Treatment<keyof Schema[Name]['$inferSelect']> | null;
} = {
  users: { owner: 'id', erase: 'rows' },
  sessions: { owner: 'userId', erase: 'rows', secrets: ['tokenHash'] },
  pushDevices: { owner: 'userId', erase: 'rows', secrets: ['sessionHash', 'token', 'tokenHash'] },
  reminderChoices: { owner: 'userId', erase: 'rows' },
  writes: { owner: 'userId', erase: 'rows', secrets: ['key'] },

  members: { owner: 'id', erase: ['userId', 'email', 'payrollId'], link: 'elsewhere' },
  employments: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  teamSupervisors: { owner: 'memberId', erase: 'rows' },
  shifts: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  shiftHistory: { owner: 'memberId', erase: ['reason'], link: 'elsewhere' },
  shiftRequests: { owner: 'memberId', erase: ['reason', 'note'] },
  punches: { owner: 'memberId', erase: 'nothing' },
  rates: { owner: 'memberId', erase: 'nothing' },
  jobRates: { owner: 'memberId', erase: 'nothing' },
  adjustments: { owner: 'memberId', erase: ['reason'] },
  mealWaivers: { owner: 'memberId', erase: ['reason'] },
  payrollNames: { owner: 'memberId', erase: 'rows' },
  termRevisions: { owner: 'ownerId', erase: 'rows' },
  schedulePlans: { owner: 'ownerId', erase: 'nothing', link: 'all_or_none' },
  scheduleExceptions: { owner: 'memberId', erase: 'nothing' },
  rotaDrafts: { owner: 'memberId', erase: 'rows' },
  leaveRecords: { owner: 'memberId', erase: ['reason', 'note'] },
  openShifts: {
    owner: 'takerId',
    sharedWith: { owner: 'absenteeId', erase: 'nothing' },
    erase: ['takerId'],
    outlivesMember: true,
    secrets: ['absenteeId', 'absentFrom'],
  },
  coverRequests: {
    owner: 'memberId',
    sharedWith: { owner: 'withMemberId', erase: ['reason', 'note'] },
    erase: ['reason', 'note'],
  },
  unavailability: { owner: 'memberId', erase: 'rows' },
  calendarAddresses: { owner: 'memberId', erase: 'rows', secrets: ['tokenHash'] },
  ownYearlyDays: { owner: 'memberId', erase: 'nothing' },
  balanceSettings: { owner: 'memberId', erase: ['reason'] },
  excusedNoShows: { owner: 'memberId', erase: 'nothing' },
  lockedBalances: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  lockedFigures: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  lockedAttendance: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  lockChanges: { owner: 'managerId', erase: 'nothing' },
  unlockedFigures: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  lockDifferences: { owner: 'memberId', erase: 'nothing', link: 'elsewhere' },
  signOffs: { owner: 'memberId', erase: 'nothing' },
  alerts: { owner: 'memberId', erase: 'nothing' },
  alertReads: { owner: 'memberId', erase: 'rows' },
  announcements: { owner: 'authorId', erase: 'nothing' },
  announcementReads: { owner: 'memberId', erase: 'rows' },
  issues: { owner: 'authorId', erase: 'rows' },
  pushes: { owner: 'memberId', erase: 'nothing', secrets: ['sessionHash', 'subjectIds'] },
  kioskPins: { owner: 'memberId', erase: 'rows', secrets: ['salt', 'pinHash'] },
  apiKeys: { owner: 'makerId', erase: ['name', 'tokenHash'], secrets: ['tokenHash'] },
  auditEntries: { owner: 'memberId', erase: ['personal'], link: 'elsewhere', outlivesMember: true },

  // Keyed hashes and counts, which expire.
  signInCodes: null,
  rateLimits: null,
  // Sealed with a key that the server does not keep, and gone within minutes.
  tasks: null,
  taskParts: null,
  // Belongs to an open shift and goes when that ends. The download finds it by the shift.
  presencePings: null,

  companies: null,
  deletedCompanies: null,
  displays: null,
  holidays: null,
  jobs: null,
  leaveTypes: null,
  namedShifts: null,
  payPolicies: null,
  payRules: null,
  payrollSettings: null,
  pinSecrets: null,
  reminderRounds: null,
  schedulePatterns: null,
  sessionRevocations: null,
  teams: null,
  workLimits: null,
  zones: null,
};

type Table = MySqlTable & Record<string, MySqlColumn>;

export interface PersonalTable extends Omit<Treatment<string>, 'owner'> {
  name: string;
  table: Table;
  owner: MySqlColumn;
}

const tables = Object.entries(schema) as unknown as [TableName, Table][];

const personalTables = tables.flatMap(([name, table]): PersonalTable[] => {
  const treatment = TREATMENTS[name];
  const owner = treatment && table[treatment.owner];
  return owner ? [{ ...treatment, name, table, owner }] : [];
});

export const ACCOUNT_TABLES = personalTables.filter(({ table }) => !table.companyId);
export const MEMBER_TABLES = personalTables.filter(({ table }) => table.companyId);

export function isOwnedBy(
  { table, owner }: PersonalTable,
  ids: string[],
  companyId?: string,
): SQL | undefined {
  return and(table.companyId && eq(table.companyId, companyId), inArray(owner, ids));
}

/** A table whose rows name a second member, as theirs. */
export const SHARED_TABLES = MEMBER_TABLES.flatMap((personal): PersonalTable[] => {
  const { table, sharedWith } = personal;
  const owner = sharedWith && table[sharedWith.owner];
  return owner ? [{ ...personal, ...sharedWith, owner }] : [];
});
