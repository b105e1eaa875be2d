import { toIso } from '@attendance/domain/calendar';
import { and, eq, getTableColumns, inArray, is, type SQL } from 'drizzle-orm';
import { MySqlBigInt53, type MySqlTable } from 'drizzle-orm/mysql-core';
import { presencePings, shifts, type Queryable } from '../../db';
import { ACCOUNT_HOLDINGS, isOwnedBy, MEMBER_HOLDINGS, type Holding } from './holdings';

type RowsByTable = Record<string, object[]>;

export function readAccountHoldings(db: Queryable, userId: string): Promise<RowsByTable> {
  return readEach(db, ACCOUNT_HOLDINGS, [userId]);
}

export async function readMemberHoldings(
  db: Queryable,
  companyId: string,
  memberIds: string[],
): Promise<RowsByTable> {
  const openShift = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(
      and(
        eq(shifts.companyId, companyId),
        eq(shifts.isOpen, 1),
        inArray(shifts.memberId, memberIds),
      ),
    );
  const isTheirPing = and(
    eq(presencePings.companyId, companyId),
    inArray(presencePings.shiftId, openShift),
  );
  return {
    ...(await readEach(db, MEMBER_HOLDINGS, memberIds, companyId)),
    presencePings: await readRows(db, presencePings, isTheirPing),
  };
}

async function readEach(
  db: Queryable,
  holdings: Holding[],
  ownerIds: string[],
  companyId?: string,
): Promise<RowsByTable> {
  const rowsByTable: RowsByTable = {};
  for (const holding of holdings) {
    const theirs = isOwnedBy(holding, ownerIds, companyId);
    rowsByTable[holding.name] = await readRows(db, holding.table, theirs, holding.secrets);
  }
  return rowsByTable;
}

/** With instants written out, and without the columns that only serve a key. */
async function readRows(
  db: Queryable,
  table: MySqlTable,
  which: SQL | undefined,
  secrets: string[] = [],
): Promise<object[]> {
  const columns = Object.entries(getTableColumns(table)).filter(
    ([name, column]) => name !== 'companyId' && !secrets.includes(name) && !column.generated,
  );
  const rows = await db.select(Object.fromEntries(columns)).from(table).where(which);
  for (const [name] of columns.filter(([, column]) => is(column, MySqlBigInt53))) {
    for (const row of rows) if (typeof row[name] === 'number') row[name] = toIso(row[name]);
  }
  return rows;
}
