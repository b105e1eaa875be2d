import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { pushes } from '#db';
import type { Job } from '../../../feature';
import type { PushService } from '../../../ports/push-services';
import type { Services } from '../../../services';
import { attemptPush } from './attempt-push';
import { claimPushes, isOneOf } from './claim-pushes';
import { prepareDeliveries } from './prepare-deliveries';
import type { PushRenderers } from './push-renderer';
import { settleDeliveries } from './settle-deliveries';

const BATCH = 100;
/** A turn has an end, so that a server that is stopping does not wait for the whole outbox. */
const BATCHES_A_TURN = 10;
/** Longer than any send. If this process dies, another takes over its pushes after this long. */
const LEASE = 2 * MINUTE;

/** Each service has a job of its own, so one that hangs holds up no other. */
export function deliverPushesJob(service: PushService, renderers: PushRenderers): Job {
  return {
    name: `deliver-pushes-${service}`,
    everyMs: SECOND / 2,
    async run(services) {
      for (let batch = 0; batch < BATCHES_A_TURN; batch++) {
        if (!(await deliverBatch(services, service, renderers))) return undefined;
      }
      return 'more';
    },
  };
}

/** @returns Whether to go straight on to another batch. */
async function deliverBatch(
  services: Services,
  service: PushService,
  renderers: PushRenderers,
): Promise<boolean> {
  const now = services.clock();
  const claimed = await claimPushes(services.db, { service, now, limit: BATCH }, (tx, rows) =>
    tx
      .update(pushes)
      .set({ dueAt: now + LEASE })
      .where(isOneOf(rows)),
  );
  if (claimed.length === 0) return false;

  // No transaction is open while a service is being waited for.
  const deliveries = await prepareDeliveries(services.db, renderers, claimed, now);
  const attempts = await Promise.all(
    deliveries.map(async (delivery) => {
      const { token, message, push } = delivery;
      const lifetime = push.expiresAt - services.clock();
      return { ...delivery, outcome: await attemptPush(services.push, token, message, lifetime) };
    }),
  );
  await settleDeliveries(services, claimed, attempts);
  return attempts.every(({ outcome }) => outcome.status !== 'retry');
}
