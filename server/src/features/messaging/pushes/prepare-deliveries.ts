import type { Instant } from '@attendance/domain/calendar';
import { inArray } from 'drizzle-orm';
import { pushDevices, type Database, type PushRow } from '#db';
import type { PushToken } from '../../../ports/push-sender';
import { isInAudience } from './audiences';
import { companyIdsOf } from './claim-pushes';
import type { PushMessage, PushRenderers } from './push-renderer';
import { findRecipients } from './recipients';

export interface Delivery {
  push: PushRow;
  token: PushToken;
  message: PushMessage;
}

/**
 * Renders the pushes that should still go out. Since one was queued, its recipient may have signed
 * out, been demoted or been removed, and its subject may have been erased.
 */
export async function prepareDeliveries(
  db: Database,
  renderers: PushRenderers,
  claimed: PushRow[],
  now: Instant,
): Promise<Delivery[]> {
  const sessionHashes = claimed.flatMap(({ sessionHash }) => sessionHash ?? []);
  const isAddressed = inArray(pushDevices.sessionHash, sessionHashes);
  const recipients = await findRecipients(db, 'devices', isAddressed, now);

  const deliveries: Delivery[] = [];
  for (const topic of new Set(claimed.map((push) => push.topic))) {
    const rows = claimed.filter((push) => push.topic === topic && push.expiresAt > now);
    const ids = [...new Set(rows.flatMap(({ subjectIds }) => subjectIds))];
    const render = await renderers[topic](db, { companyIds: companyIdsOf(rows), ids });
    for (const push of rows) {
      const recipient = recipients.find(({ sessionHash }) => sessionHash === push.sessionHash);
      if (!recipient || !isInAudience(push, recipient)) continue;
      const message = render(push, recipient.language);
      if (message) deliveries.push({ push, token: recipient.token, message });
    }
  }
  return deliveries;
}
