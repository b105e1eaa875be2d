import { PAYROLL_LAYOUTS } from '@attendance/domain/payroll';
import * as z from 'zod';
import { because, field, idParams, personName } from '../../fields';
import { defineRoutes } from '../../route';

export const MAX_PAYROLL_CODES = 500;

const written = (pattern: RegExp, reason: string, message: string): z.ZodString =>
  z
    .string()
    .trim()
    .refine((value) => pattern.test(value), because(reason, message));

export const payrollNumbers = {
  companyCode: written(
    /^[a-z\d]{2}\w?$/i,
    'company_code',
    'Use 2 or 3 letters or digits',
  ).toUpperCase(),
  consultantNo: written(/^\d{4,7}$/, 'consultant_no', 'Use 4 to 7 digits'),
  clientNo: written(/^\d{1,5}$/, 'client_no', 'Use up to 5 digits'),
};

export const ownCodeSchema = written(
  /^[a-z\d][\w./ -]{0,39}$/i,
  'own_code',
  'Use up to 40 letters from A to Z, or digits',
);

export const namePartsSchema = z.object({ firstName: personName, lastName: personName });

const layout = z.enum(PAYROLL_LAYOUTS).nullable();

const settingsSchema = z.object({
  layout,
  /** That of the preset which the pay rules follow. */
  proposedLayout: layout,
  companyCode: z.string().nullable(),
  consultantNo: z.string().nullable(),
  clientNo: z.string().nullable(),
  codes: z.record(z.string(), z.string()),
  revision: field.revision,
});

export type PayrollSettings = z.output<typeof settingsSchema>;

export const payrollSettingsRoutes = defineRoutes({
  getPayrollSettings: {
    method: 'GET',
    path: '/payroll-settings',
    summary: "The company's layout, and its numbers and codes in the payroll program",
    access: 'payroll.read',
    light: true,
    reply: settingsSchema,
  },
  setPayrollSettings: {
    method: 'PUT',
    path: '/payroll-settings',
    summary:
      'Change them, with no unlock. What is left out stays, in `codes` too, and null removes',
    access: 'pay.manage',
    light: true,
    audit: 'payroll_settings.changed',
    once: 'change',
    revises: 'the payroll settings',
    body: z
      .object({
        layout,
        companyCode: payrollNumbers.companyCode.nullable(),
        consultantNo: payrollNumbers.consultantNo.nullable(),
        clientNo: payrollNumbers.clientNo.nullable(),
        codes: z.record(z.string().min(1).max(200), ownCodeSchema.nullable()),
      })
      .partial(),
    reply: settingsSchema,
  },
  setPayrollName: {
    method: 'PUT',
    path: '/members/:id/payroll-name',
    summary: "Set a member's first and last name, as the payroll program has them",
    access: 'members.manage',
    light: true,
    audit: 'payroll_name.set',
    once: 'change',
    revises: 'the member',
    params: idParams,
    body: namePartsSchema,
  },
});
