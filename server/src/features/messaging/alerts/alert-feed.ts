import { toIso } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { matching, members, prepared, users, type Slots } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { ROWS_FOR_A_PAGE, toPage } from '../../../lib/page';
import { found } from '../../../refusal';
import { newestAlertIds } from './newest-alerts';
import { readAlerts } from './read-alerts';
import { renderAlert } from './render-alert';
import { readingColumnsOf } from './unread-alerts';

const readReader = prepared((db, { companyId, memberId }: Slots<keyof MemberKey>) =>
  db
    .select({ language: users.language, ...readingColumnsOf(db, members) })
    .from(members)
    .innerJoin(users, eq(users.id, members.userId))
    .where(matching(members, { companyId, id: memberId })),
);

export const listAlerts: UseCase<'listAlerts'> = async ({ db }, { caller, query }) => {
  const reader = found(
    await readReader(db, { companyId: caller.companyId, memberId: caller.memberId }),
  );
  const ids = await newestAlertIds(
    db,
    { ...caller, ...reader },
    { before: query.cursor, limit: ROWS_FOR_A_PAGE },
  );
  const rows = (await readAlerts(db, [caller.companyId], ids)).reverse().map((alert) => ({
    ...alert,
    ...renderAlert(
      alert,
      query.language ?? reader.language,
      alert.memberId === caller.memberId,
      query.hourCycle,
    ),
    at: toIso(alert.at),
    raisedAt: toIso(alert.raisedAt),
    unread: alert.id > reader.readThrough,
  }));
  return toPage(rows);
};
