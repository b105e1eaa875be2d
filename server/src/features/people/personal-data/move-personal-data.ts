import { sql } from 'drizzle-orm';
import type { Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { isOwnedBy, MEMBER_TABLES, SHARED_TABLES } from './personal-tables';

/** Gives one member's records to another, apart from shifts, employments and locked figures. */
export async function movePersonalData(
  tx: Transaction,
  from: MemberKey,
  to: MemberKey,
): Promise<void> {
  for (const personal of [...MEMBER_TABLES, ...SHARED_TABLES]) {
    const { table, owner, link } = personal;
    if (link === 'elsewhere') continue;
    const moving = isOwnedBy(personal, [from.memberId], from.companyId);
    const isOutranked =
      link === 'all_or_none' &&
      (await tx.$count(table, isOwnedBy(personal, [to.memberId], to.companyId))) > 0;
    if (!isOutranked)
      await tx.execute(sql`update ignore ${table} set ${owner} = ${to.memberId} where ${moving}`);
    await tx.delete(table).where(moving);
  }
}
