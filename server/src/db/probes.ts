import type { Instant } from '@attendance/domain/calendar';
import { sql } from 'drizzle-orm';
import type { RowDataPacket } from 'mysql2/promise';
import type { Database } from './connection';
import { sessionRevocations } from './schema';

/** A read-only database refuses even a write that matches no row. */
export async function assertWritable(db: Database): Promise<void> {
  await db.delete(sessionRevocations).where(sql`false`);
}

/** How far `clock` is ahead of the database's, give or take `errorMs`. */
export async function compareClocks(
  db: Database,
  clock: () => Instant,
): Promise<{ aheadMs: number; errorMs: number }> {
  // Taken first, so that a wait for it does not count as time on the wire.
  const connection = await db.$client.getConnection();
  try {
    const askedAt = clock();
    const [[row]] = await connection.query<RowDataPacket[]>(
      "select timestampdiff(microsecond, '1970-01-01', utc_timestamp(3)) div 1000 as instant",
    );
    const errorMs = (clock() - askedAt) / 2;
    return { aheadMs: askedAt + errorMs - Number(row?.instant), errorMs };
  } finally {
    connection.release();
  }
}
