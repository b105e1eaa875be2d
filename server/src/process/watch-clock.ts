import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { Gauge, type Registry } from 'prom-client';
import { compareClocks } from '../db';
import type { Job } from '../feature';

/** Two processes that are each this close are well within what a fresh QR code allows. */
const HARMLESS = SECOND;

/** Each process times punches by its own clock, and the database's is the one that they all can read. */
export function watchClock(metrics: Registry): Job {
  const offset = new Gauge({
    name: 'clock_ahead_of_database_seconds',
    help: "How far this process's clock is ahead of the database's",
    registers: [metrics],
  });
  let wasClose = false;
  return {
    name: 'watch-clock',
    everyMs: MINUTE,
    async run({ db, clock, log }) {
      const { aheadMs, errorMs } = await compareClocks(db, clock);
      offset.set(aheadMs / SECOND);
      const isClose = Math.abs(aheadMs) - errorMs <= HARMLESS;
      if (!isClose)
        log.warn({ aheadMs }, "This clock differs from the database's: run NTP on both machines");
      else if (!wasClose) log.info({ aheadMs }, "This clock agrees with the database's");
      wasClose = isClose;
    },
  };
}
