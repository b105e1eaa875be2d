import { and, eq, ne, type SQL } from 'drizzle-orm';
import { employments, rates, scheduleExceptions, schedulePlans } from '#db';
import type { UseCase } from '../../../feature';
import { zonesInUse } from '../../company/zones';

export const getSetup: UseCase<'getSetup'> = async ({ db }, { caller: { companyId } }) => {
  async function hasAny(
    table: typeof employments | typeof rates | typeof schedulePlans | typeof scheduleExceptions,
    which?: SQL,
  ): Promise<boolean> {
    const rows = await db
      .select({ companyId: table.companyId })
      .from(table)
      .where(and(eq(table.companyId, companyId), which))
      .limit(1);
    return rows.length > 0;
  }

  const [zones, hasUsualHours, hasRota, hasEmployees, hasRates] = await Promise.all([
    zonesInUse(db, companyId),
    hasAny(schedulePlans, ne(schedulePlans.scope, 'pattern')),
    hasAny(scheduleExceptions, ne(scheduleExceptions.blocks, [])),
    hasAny(employments),
    hasAny(rates),
  ]);
  return { zones: zones.length, hasSchedule: hasUsualHours || hasRota, hasEmployees, hasRates };
};
