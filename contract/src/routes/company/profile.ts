import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';

export const QR_MODES = ['dynamic', 'static'] as const;

const companyDetails = z.object({
  name: field.line(80),
  timeZone: field.line(64),
  currency: z
    .string()
    .trim()
    .toUpperCase()
    .min(1)
    .regex(/^[A-Z]{3}$/, 'Use a three-letter ISO 4217 code'),
});

export const companySchema = z.object({
  id: field.id,
  revision: field.revision,
  name: z.string(),
  timeZone: z.string(),
  currency: z.string(),
  qrMode: z.enum(QR_MODES),
  allowQrWithoutLocation: z.boolean(),
  allowBreaks: z.boolean(),
  lockedThrough: field.date.nullable(),
  /** For a `WallClock`, so that a device needs no zone database. `since` is in epoch milliseconds. */
  utcOffsets: z.array(z.object({ since: z.number(), minutes: z.number() })),
});

export type Company = z.output<typeof companySchema>;

export const profileRoutes = defineRoutes({
  getCompanyChoices: {
    method: 'GET',
    path: '/company/choices',
    summary: 'Time zones and currencies to choose from',
    access: 'user',
    query: z.object({ language: field.language.default('en') }),
    reply: z.object({
      timeZones: z.array(z.string()),
      currencies: z.array(z.object({ code: z.string(), name: z.string() })),
    }),
  },
  createCompany: {
    method: 'POST',
    path: '/company',
    summary: 'Create a company, with the caller as its manager',
    access: 'user',
    audit: 'company.added',
    once: 'create',
    body: companyDetails,
    reply: companySchema,
    refusals: ['already_member'],
  },
  updateCompany: {
    method: 'PATCH',
    path: '/company',
    summary: 'Change the company; its time zone and currency are fixed once it has shifts',
    access: 'company.manage',
    audit: 'company.changed',
    once: 'change',
    revises: 'the company',
    body: companyDetails
      .extend({
        qrMode: z.enum(QR_MODES),
        allowQrWithoutLocation: z.boolean(),
        allowBreaks: z.boolean(),
      })
      .partial(),
    reply: companySchema,
    refusals: ['company_has_shifts'],
  },
});
