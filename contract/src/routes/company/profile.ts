import { PAY_FREQUENCIES } from '@attendance/domain/calendar';
import * as z from 'zod';
import { field } from '../../fields';
import { defineRoutes } from '../../route';

export const QR_MODES = ['dynamic', 'static'] as const;

export const APPROVAL_MODES = ['off', 'optional', 'required'] as const;

export const payCycleSchema = z.object({
  frequency: z.enum(PAY_FREQUENCIES),
  startsOn: field.date.describe('The first day of any one period'),
});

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
  /** Oldest first. Before the first, and with none, pay periods are calendar months. */
  payCycles: z.array(payCycleSchema.extend({ from: field.date })).default([]),
  approvals: z.enum(APPROVAL_MODES).default('off'),
  asksConfirmation: z.boolean().default(false),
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
    refusals: ['already_member', 'not_a_founder'],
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
