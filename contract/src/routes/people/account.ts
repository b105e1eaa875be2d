import * as z from 'zod';
import { field, personName } from '../../fields';
import { MEMBER_STATUSES, ROLES } from '../../membership';
import { defineRoutes } from '../../route';
import { companySchema } from '../company/profile';

/** How long a deleted company can be restored. */
export const RESTORE_DAYS = 30;

export const meSchema = z.object({
  id: field.id,
  email: z.string(),
  displayName: z.string(),
  language: field.language,
  locationConsent: z.boolean(),
  consentChangedAt: field.instant.nullable(),
  sessionExpiresAt: field.instant,
  membership: z
    .object({
      id: field.id,
      role: z.enum(ROLES),
      status: z.enum(MEMBER_STATUSES),
      /** The name in the company's records. */
      displayName: z.string().optional(),
      /** If so, changing the account's name leaves it as it is. */
      isNamedByManager: z.boolean().default(false),
      worksShifts: z.boolean().default(true),
    })
    .nullable(),
  company: companySchema.nullable(),
  /** Why they are in no company, where a manager removed them from their last one. */
  removal: z
    .object({
      companyName: z.string(),
      date: field.date,
      /** Set where nobody removed them, but this day passed. */
      lastDay: field.date.optional(),
    })
    .nullable()
    .default(null),
  /** While they are in no company: those that were deleted with them in it, latest first. */
  deletedCompanies: z
    .array(
      z.object({ id: field.id, name: z.string(), erasedOn: field.date, mayRestore: z.boolean() }),
    )
    .default([]),
});

export type Me = z.output<typeof meSchema>;

/** Retention erases nobody this soon after it, or their last day, was set: a slip can still be undone. */
export const RETENTION_DELAY_DAYS = 7;

const retentionYears = z.int().min(1).max(50);

const retentionSchema = z.object({
  /** As saved. Null is for ever. */
  years: retentionYears.nullable(),
  /** Leavers who still have their details, soonest first. Empty where they are kept for ever. */
  items: z.array(
    z.object({
      memberId: field.id,
      displayName: z.string(),
      leftOn: field.date,
      erasedOn: z.iso.date(),
    }),
  ),
});

export type Retention = z.output<typeof retentionSchema>;

export const accountRoutes = defineRoutes({
  getMe: {
    method: 'GET',
    path: '/me',
    summary: 'The caller, with their active membership and its company',
    access: 'user',
    reply: meSchema,
  },
  updateMe: {
    method: 'PATCH',
    path: '/me',
    summary: 'Change the name or language, or give or withdraw consent to location',
    access: 'user',
    audit: { none: "It concerns only the caller's account" },
    body: z
      .object({ displayName: personName, language: field.language, locationConsent: z.boolean() })
      .partial(),
    reply: meSchema,
  },
  downloadMyData: {
    method: 'GET',
    path: '/me/data',
    summary: 'All that is held on the caller, in every company they have been in',
    access: 'user',
    audit: { none: "It holds only the caller's own data" },
    download: 'application/json',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; its shifts and rates stay in reports as "Former employee"',
    access: 'user',
    audit: 'account.removed',
    refusals: ['sole_manager'],
  },
  deleteCompany: {
    method: 'DELETE',
    path: '/company',
    summary: `Close the company at once, and erase its records after ${RESTORE_DAYS} days; its members' accounts stay`,
    access: 'company.delete',
    audit: 'company.removed',
    slow: true,
  },
  restoreCompany: {
    method: 'POST',
    path: '/company/restore',
    summary:
      'Bring back a company that the caller managed when it was deleted, by default the latest',
    access: 'user',
    audit: 'company.restored',
    once: 'change',
    query: z.object({ companyId: field.id.optional() }),
    reply: companySchema,
    refusals: ['already_member', 'nothing_to_restore'],
    slow: true,
  },
  getRetention: {
    method: 'GET',
    path: '/retention',
    summary: "How long leavers' personal details are kept, and whom that, or `years`, erases first",
    access: 'company.delete',
    query: z.object({ years: z.string().transform(Number).pipe(retentionYears).optional() }),
    reply: retentionSchema,
  },
  setRetention: {
    method: 'PUT',
    path: '/retention',
    summary: "Keep leavers' personal details for so many years, or with null for ever",
    access: 'company.delete',
    audit: 'company.changed',
    once: 'change',
    revises: 'the company',
    body: z.object({ years: retentionYears.nullable() }),
  },
});
