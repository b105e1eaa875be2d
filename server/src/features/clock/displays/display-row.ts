import { eq, isNull, type SQL } from 'drizzle-orm';
import {
  companies,
  displays,
  matching,
  type DisplayRow,
  type Queryable,
  type Transaction,
} from '#db';
import type { DisplayCaller } from '../../../callers';
import { hashToken } from '../../../lib/secrets';
import { found } from '../../../refusal';

export function isDisplay({ companyId, displayId }: DisplayCaller): SQL | undefined {
  return matching(displays, { companyId, id: displayId });
}

export async function readDisplay(db: Queryable, display: DisplayCaller): Promise<DisplayRow> {
  return found(await db.select().from(displays).where(isDisplay(display)));
}

export async function lockDisplay(tx: Transaction, display: DisplayCaller): Promise<DisplayRow> {
  return found(await tx.select().from(displays).where(isDisplay(display)).for('update'));
}

/** Never cached, so that revoking bites at once on every server process. */
export async function findDisplay(
  db: Queryable,
  token: string,
): Promise<DisplayCaller | undefined> {
  const [display] = await db
    .select({ companyId: displays.companyId, displayId: displays.id })
    .from(displays)
    .innerJoin(
      companies,
      matching(companies, { id: displays.companyId }, isNull(companies.deletedAt)),
    )
    .where(eq(displays.tokenHash, hashToken(token)));
  return display;
}
