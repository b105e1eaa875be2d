import { HOUR } from '@attendance/domain/calendar';
import { notExists } from 'drizzle-orm';
import { pushDevices, sessions } from '#db';
import type { Job } from '../../../feature';
import { isLiveSessionOfDevice } from './recipients';

/** Nothing is sent to the token of a sign-in that has lapsed, and this erases it. */
export const sweepPushDevicesJob: Job = {
  name: 'sweep-push-devices',
  everyMs: HOUR,
  async run({ db, clock }) {
    await db
      .delete(pushDevices)
      .where(notExists(db.select().from(sessions).where(isLiveSessionOfDevice(clock()))));
  },
};
