import { setTimeout } from 'node:timers';
import { SECOND } from '@attendance/domain/calendar';
import type { Pool } from 'mysql2';
import { isOutOfConnections } from './failures';

const ASK_AGAIN_AFTER = 5 * SECOND;

/**
 * When MySQL will open no more connections, a request waits for one that the pool has already.
 * Left alone, mysql2 fails every request that finds none free.
 */
export function makeDoWithOpenConnections(pool: Pool, countOpen: () => number): void {
  const { connectionLimit } = pool.config;
  const getConnection = pool.getConnection.bind(pool);
  const growAgain = setTimeout(
    () => (pool.config.connectionLimit = connectionLimit),
    ASK_AGAIN_AFTER,
  ).unref();

  pool.getConnection = (done) =>
    getConnection((error, connection) => {
      if (!isOutOfConnections(error) || countOpen() === 0) return done(error, connection);
      pool.config.connectionLimit = countOpen();
      growAgain.refresh();
      pool.getConnection(done);
    });
}
