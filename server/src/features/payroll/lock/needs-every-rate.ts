import { isNotNull } from 'drizzle-orm';
import { matching, payrollSettings, type Queryable } from '#db';

/**
 * A company that takes only overtime from here pays ordinary hours elsewhere, and may lock them with
 * no rate. One that works out whole pay may not, or its gross would stay missing for good.
 */
export async function needsEveryRate(
  db: Queryable,
  companyId: string,
  anyoneGoesBeyondOvertime: boolean,
): Promise<boolean> {
  const hasLayout = matching(payrollSettings, { companyId }, isNotNull(payrollSettings.layout));
  return anyoneGoesBeyondOvertime || (await db.$count(payrollSettings, hasLayout)) > 0;
}
