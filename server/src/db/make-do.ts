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
  let refusedAt = 0;

  pool.getConnection = (done) => {
    if (performance.now() - refusedAt > ASK_AGAIN_AFTER)
      pool.config.connectionLimit = connectionLimit;
    getConnection((error, connection) => {
      if (!isOutOfConnections(error) || countOpen() === 0) return done(error, connection);
      pool.config.connectionLimit = countOpen();
      refusedAt = performance.now();
      pool.getConnection(done);
    });
  };
}
