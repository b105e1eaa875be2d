import { LATEST_DATE } from '@attendance/domain/calendar';
import * as z from 'zod';
import { because, field, idParams, personName } from '../../fields';
import { listOf, peoplePageQuery } from '../../lists';
import { MEMBER_STATUSES, ROLES } from '../../membership';
import { defineRoutes } from '../../route';
import { memberIdsInput } from '../../working-hours';
import { MAX_TEAMS, teamQuery } from '../company/teams';
import { hourlyRateSchema } from '../terms/rates';

/** Removed people count too. */
export const MAX_MEMBERS = 50_000;

export const payrollIdSchema = field.line(64);

/** It may lie long before any other date. */
export const hireDateSchema = z.iso
  .date({ abort: true })
  .refine(
    (date) => date >= '1940' && date <= LATEST_DATE,
    because('hire_date_out_of_range', `Use a date from 1940-01-01 to ${LATEST_DATE}`),
  );

const memberSchema = z.object({
  id: field.id,
  revision: field.revision,
  displayName: z.string(),
  role: z.enum(ROLES),
  status: z.enum(MEMBER_STATUSES),
  teamId: field.id.nullable(),
  /** Team ids. Empty for any role but a supervisor's. */
  supervises: z.array(field.id),
  /** The wage in force today is one of these two. */
  hourlyRate: field.rate.nullable(),
  monthlySalary: field.money.nullable().default(null),
  ratesRevision: field.revision,
  /** Their account's address, or else the one that a manager entered. */
  email: z.string().nullable(),
  payrollId: z.string().nullable(),
  hiredOn: hireDateSchema.nullable(),
  /** Their last day of employment. */
  leftOn: field.date.nullable(),
  /** Those that ended before they were hired again, oldest first. */
  earlierSpells: z.array(z.object({ hiredOn: hireDateSchema.nullable(), leftOn: field.date })),
  /** Whether they are on the rota, due at work and in reports. As last set, which may be for a later day. */
  worksShifts: z.boolean(),
  worksShiftsFrom: field.date.nullable(),
  /** If not, they have hours and no amounts, and need no rate. As last set. */
  onPayroll: z.boolean(),
  onPayrollFrom: field.date.nullable(),
  /** `claimed`: someone signed in with `email` and waits for a manager to confirm it. */
  account: z.enum(['none', 'claimed', 'joined', 'deleted']),
  /** What the account that has or claims the row calls itself. */
  accountName: z.string().nullable().default(null),
});

export type Member = z.output<typeof memberSchema>;

const MEMBER_FILTER_NAMES = ['active', 'removed', 'without_rate'] as const;
export type MemberFilter = (typeof MEMBER_FILTER_NAMES)[number];

type Outlined = 'id' | 'displayName' | 'email' | 'payrollId' | 'status' | 'account';

/** As much of a member as a list is searched, counted and sorted by. */
export type MemberOutline = Pick<Member, Outlined | 'worksShifts' | 'onPayroll'> & {
  hasRate: boolean;
};

type Listed = Member | MemberOutline;

const hasRate = (member: Listed): boolean =>
  'hasRate' in member ? member.hasRate : (member.hourlyRate ?? member.monthlySalary) !== null;

export const MEMBER_FILTERS: Record<MemberFilter, (member: Listed) => boolean> = {
  active: ({ status }) => status === 'active',
  removed: ({ status }) => status === 'removed',
  without_rate: (member) =>
    !hasRate(member) && member.worksShifts && member.onPayroll && member.status === 'active',
};

export const searchedTextOf = ({ displayName, email, payrollId }: Listed): string =>
  [displayName, email, payrollId].join(' ');

/** Of the whole list, whatever is searched for or shown. */
const membersSummary = z.object({
  active: z.int(),
  removed: z.int(),
  /** Null for a caller who may not see wages. */
  withoutRate: z.int().nullable(),
  claims: z.int(),
  firstClaim: z.object({ id: field.id, displayName: z.string() }).nullable(),
});

export type MembersSummary = z.output<typeof membersSummary>;

const memberDetails = z.object({
  displayName: personName,
  email: field.email.nullish(),
  payrollId: payrollIdSchema.nullish(),
  teamId: field.id.nullish(),
  hiredOn: hireDateSchema.nullish(),
  leftOn: field.date.nullish(),
  worksShifts: z.boolean().optional(),
  onPayroll: z.boolean().optional(),
});

const memberChanges = memberDetails
  .extend({
    role: z.enum(ROLES),
    supervises: z.array(field.id).max(MAX_TEAMS),
    status: z.enum(MEMBER_STATUSES),
    /** The first day of `worksShifts` and `onPayroll`. Today, if left out. */
    from: field.date,
  })
  .partial();

export type MemberChanges = z.output<typeof memberChanges>;

export const membersRoutes = defineRoutes({
  listMembers: {
    method: 'GET',
    path: '/members',
    summary: "Everyone in the company or in the caller's teams, removed people too, by name",
    access: 'members.read',
    query: teamQuery.extend({
      ...peoplePageQuery,
      show: z.enum(MEMBER_FILTER_NAMES).optional(),
      cursor: field.id.optional(),
    }),
    reply: listOf(memberSchema).extend({
      /** These come only with `limit`. Pass `nextCursor` back as `cursor` until it is null. */
      nextCursor: field.id.nullable().optional(),
      matching: z.int().optional(),
      summary: membersSummary.optional(),
    }),
  },
  getMember: {
    method: 'GET',
    path: '/members/:id',
    summary: 'One member',
    access: 'members.read',
    light: true,
    params: idParams,
    reply: memberSchema,
  },
  addMember: {
    method: 'POST',
    path: '/members',
    summary: 'Add an employee who has no account',
    access: 'members.manage',
    light: true,
    audit: 'member.added',
    once: 'create',
    body: memberDetails.extend({ hourlyRate: hourlyRateSchema.nullish() }),
    reply: memberSchema,
    refusals: ['too_many_members'],
  },
  updateMember: {
    method: 'PATCH',
    path: '/members/:id',
    summary:
      'Promote, demote, remove, restore or edit a member; without a role, they are restored as an employee',
    access: 'members.manage',
    light: true,
    audit: 'member.changed',
    once: 'change',
    revises: 'the member',
    params: idParams,
    body: memberChanges,
    reply: memberSchema,
    refusals: [
      'sole_manager',
      'account_required',
      'account_deleted',
      'in_another_company',
      'period_locked',
    ],
  },
  updateMembers: {
    method: 'PATCH',
    path: '/members',
    summary: 'Make the same change to several members, or to none if it is refused for one',
    access: 'members.manage',
    audit: 'member.changed',
    once: 'change',
    body: memberChanges
      .pick({ teamId: true, worksShifts: true, onPayroll: true, from: true })
      .extend({
        memberIds: memberIdsInput,
        revisions: z.array(z.int()).optional().describe('As last read, in the order of memberIds'),
        status: z.literal('removed').optional(),
      }),
    refusals: ['changed_meanwhile', 'sole_manager', 'account_deleted', 'period_locked'],
    slow: true,
  },
  handOver: {
    method: 'POST',
    path: '/members/:id/handover',
    summary: 'Make a member a manager and the caller an employee: both, or neither',
    access: 'roles.manage',
    light: true,
    audit: 'member.changed',
    params: idParams,
    refusals: ['account_required', 'sole_manager'],
  },
  confirmTakeover: {
    method: 'POST',
    path: '/members/:id/takeover',
    summary: 'Give a row to the account that claimed it; to refuse, change or clear its address',
    access: 'members.manage',
    light: true,
    audit: 'member.changed',
    once: 'change',
    revises: 'the member',
    params: idParams,
    reply: memberSchema,
    refusals: ['not_claimed', 'in_another_company'],
  },
  linkMember: {
    method: 'POST',
    path: '/members/:id/link',
    summary: 'Make one member of a row with no account and another row of the same person',
    access: 'members.manage',
    audit: 'records.linked',
    once: 'change',
    revises: 'the member',
    params: idParams,
    body: z.object({ memberId: field.id }),
    reply: memberSchema,
    refusals: ['not_linkable', 'overlap', 'period_locked'],
  },
  detachAccount: {
    method: 'DELETE',
    path: '/members/:id/account',
    summary: 'Take the account and the address off a row, which keeps its shifts and pay',
    access: 'members.manage',
    light: true,
    audit: 'member.changed',
    once: 'change',
    revises: 'the member',
    params: idParams,
    reply: memberSchema,
    refusals: ['sole_manager'],
  },
  deleteMember: {
    method: 'DELETE',
    path: '/members/:id',
    summary: 'Delete a mistaken row that has no account, shift or pay',
    access: 'members.manage',
    light: true,
    audit: 'member.removed',
    once: 'change',
    revises: 'the member',
    params: idParams,
    refusals: ['has_records'],
  },
  leaveCompany: {
    method: 'DELETE',
    path: '/me/membership',
    summary: 'Leave the company',
    access: 'member',
    audit: 'member.left',
    refusals: ['sole_manager'],
  },
});
