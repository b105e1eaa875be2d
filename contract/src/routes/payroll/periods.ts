import * as z from 'zod';
import { defineRoutes } from '../../route';
import { APPROVAL_MODES, companySchema, payCycleSchema } from '../company/profile';

export const periodsRoutes = defineRoutes({
  setPayPeriods: {
    method: 'PATCH',
    path: '/pay-periods',
    summary: 'Change the pay cycle, from the first unlocked day, or what closing a period takes',
    access: 'pay.manage',
    audit: 'company.changed',
    once: 'change',
    revises: 'the company',
    body: z
      .object({
        payCycle: payCycleSchema,
        approvals: z.enum(APPROVAL_MODES),
        asksConfirmation: z.boolean(),
      })
      .partial(),
    reply: companySchema,
  },
});
