import type { Instant } from '@attendance/domain/calendar';
import type { Database, PushRow, PushTopic } from '../../db';
import type { PushToken } from '../../ports/push-sender';
import { wordAlertPushes } from '../alerts';
import { messageWordings } from '../messages';
import type { PushWording, PushWords } from '../push-outbox';
import { reminderWordings } from '../reminders';
import { companyIdsOf } from './claim-pushes';
import { findRecipientsOn, isInAudience } from './recipients';

export interface Delivery {
  push: PushRow;
  token: PushToken;
  words: PushWords;
}

const WORDINGS: Record<PushTopic, PushWording> = {
  alert: wordAlertPushes,
  ...messageWordings,
  ...reminderWordings,
};

/**
 * Words the pushes that should still go out. Since one was queued, its recipient may have signed
 * out, been demoted or been removed, and its subject may have been erased.
 */
export async function prepareDeliveries(
  db: Database,
  claimed: PushRow[],
  now: Instant,
): Promise<Delivery[]> {
  const sessionHashes = claimed.flatMap(({ sessionHash }) => sessionHash ?? []);
  const recipients = await findRecipientsOn(db, sessionHashes, now);

  const deliveries: Delivery[] = [];
  for (const topic of new Set(claimed.map((push) => push.topic))) {
    const rows = claimed.filter((push) => push.topic === topic && push.expiresAt > now);
    const ids = [...new Set(rows.flatMap(({ subjectIds }) => subjectIds))];
    const word = await WORDINGS[topic](db, { companyIds: companyIdsOf(rows), ids });
    for (const push of rows) {
      const recipient = recipients.find(({ sessionHash }) => sessionHash === push.sessionHash);
      if (!recipient || !isInAudience(push, recipient)) continue;
      const words = word(push, recipient.language);
      if (words) deliveries.push({ push, token: recipient.token, words });
    }
  }
  return deliveries;
}
