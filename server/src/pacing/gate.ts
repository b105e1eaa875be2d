import { eq, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { members, type Database } from '../db';
import { oncePerServer } from '../services';
import { Lane } from './lane';

const SMALL_COMPANY = 300;

/**
 * The one way in for work that grows with a company or a file. Each lane has few places, which
 * bounds memory, and no company can take them all. Work waits only behind work of its own size.
 */
export const gateOf = oncePerServer(() => ({
  /** Whatever a small company asks for. */
  small: new Lane(4, 2),
  /** A large company's lists. */
  lists: new Lane(2, 1),
  /** A large company's reports, locks and files, and large uploads. */
  long: new Lane(3, 2),
}));

export type LaneName = keyof ReturnType<typeof gateOf>;

/** It is 0 or 1, and reads no more rows for 50,000 members than for 300. */
export function isLargeCompany(companyId: string | SQLWrapper): SQL<number> {
  return sql`((select 1 from ${members} where ${eq(members.companyId, companyId)}
    limit 1 offset ${SMALL_COMPANY}) is not null)`;
}

export async function readIsLarge(db: Database, companyId: string): Promise<boolean> {
  const [rows] = await db.execute(sql`select ${isLargeCompany(companyId)} as large`);
  return Boolean((rows as unknown as { large: number }[])[0]?.large);
}
