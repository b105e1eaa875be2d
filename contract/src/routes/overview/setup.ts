import * as z from 'zod';
import { defineRoutes } from '../../route';

export const setupRoutes = defineRoutes({
  getSetup: {
    method: 'GET',
    path: '/setup',
    summary: 'How far the company has been set up',
    access: 'company.manage',
    reply: z.object({
      zones: z.int(),
      hasSchedule: z.boolean(),
      hasEmployees: z.boolean(),
      hasRates: z.boolean(),
    }),
  },
});
