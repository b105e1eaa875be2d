import type { Database } from '../../server/src/db';

async function countSoFar(pool: Database['$client']) {
  const connections = await Promise.all(
    Array.from({ length: pool.pool.config.connectionLimit }, () => pool.getConnection()),
  );
  let count = 0;
  for (const connection of connections) {
    const [counters] = await connection.query("show session status like 'Handler_read%'");
    for (const { Value } of counters) count += Number(Value);
    connection.release();
  }
  return count;
}

/** MySQL's own count, over every connection that the server has. */
export async function rowsScannedBy({ db }: { db: Database }, work: () => Promise<unknown>) {
  const [first, before] = [await countSoFar(db.$client), await countSoFar(db.$client)];
  const costOfCounting = before - first;
  await work();
  return (await countSoFar(db.$client)) - before - costOfCounting;
}
