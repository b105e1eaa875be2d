import * as z from 'zod';
import { field, personName } from '../../fields';
import { MEMBER_STATUSES, ROLES } from '../../membership';
import { defineRoutes } from '../../route';
import { companySchema } from '../company/profile';

const meSchema = z.object({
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
    })
    .nullable(),
  company: companySchema.nullable(),
  /** Why they are in no company, where a manager removed them from their last one. */
  removal: z.object({ companyName: z.string(), date: field.date }).nullable().default(null),
});

export type Me = z.output<typeof meSchema>;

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
    download: 'application/json',
  },
  deleteAccount: {
    method: 'DELETE',
    path: '/me',
    summary: 'Delete the account; its shifts and rates stay in reports as "Former employee"',
    access: 'user',
    refusals: ['sole_manager'],
  },
  deleteCompany: {
    method: 'DELETE',
    path: '/company',
    summary: "Delete the company and all its records; its members' accounts stay",
    access: 'company.delete',
    slow: true,
  },
});
