import { MAX_UNREAD_COUNT } from '@attendance/contract';
import { and, eq, type SQL } from 'drizzle-orm';
import { announcements, issues } from '../../db';
import type { UseCase } from '../../feature';
import { countUnreadAlerts } from '../alerts';
import { isUnreadBy } from './list-announcements';

export const getUnreadCounts: UseCase<'getUnreadCounts'> = async ({ db }, { caller }) => {
  async function count(table: typeof announcements | typeof issues, which: SQL): Promise<number> {
    const rows = await db
      .select({ id: table.id })
      .from(table)
      .where(and(eq(table.companyId, caller.companyId), which))
      .limit(MAX_UNREAD_COUNT);
    return rows.length;
  }

  return {
    announcements: await count(announcements, isUnreadBy(db, caller)),
    alerts: await countUnreadAlerts(db, caller),
    issues: caller.role === 'manager' ? await count(issues, eq(issues.status, 'open')) : 0,
  };
};
