import { toIso } from '@attendance/domain/calendar';
import { and, eq, getTableColumns, inArray, is, or, type SQL } from 'drizzle-orm';
import { MySqlBigInt53, type MySqlTable } from 'drizzle-orm/mysql-core';
import { matching, presencePings, shifts, type Queryable } from '#db';
import {
  ACCOUNT_TABLES,
  SHARED_TABLES,
  isOwnedBy,
  MEMBER_TABLES,
  type PersonalTable,
} from './personal-tables';

type RowsByTable = Record<string, object[]>;

export function readAccountData(db: Queryable, userId: string): Promise<RowsByTable> {
  return readEach(db, ACCOUNT_TABLES, [userId]);
}

export async function readMemberData(
  db: Queryable,
  companyId: string,
  memberIds: string[],
): Promise<RowsByTable> {
  const openShift = db
    .select({ id: shifts.id })
    .from(shifts)
    .where(matching(shifts, { companyId, isOpen: 1 }, inArray(shifts.memberId, memberIds)));
  const isTheirPing = and(
    eq(presencePings.companyId, companyId),
    inArray(presencePings.shiftId, openShift),
  );
  return {
    ...(await readEach(db, MEMBER_TABLES, memberIds, companyId)),
    presencePings: await readRows(db, presencePings, isTheirPing),
  };
}

async function readEach(
  db: Queryable,
  personalTables: PersonalTable[],
  ownerIds: string[],
  companyId?: string,
): Promise<RowsByTable> {
  const rowsByTable: RowsByTable = {};
  for (const personal of personalTables) {
    const shared = SHARED_TABLES.find(({ table }) => table === personal.table);
    const theirs = or(
      isOwnedBy(personal, ownerIds, companyId),
      shared && isOwnedBy(shared, ownerIds, companyId),
    );
    rowsByTable[personal.name] = await readRows(db, personal.table, theirs, personal.secrets);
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
