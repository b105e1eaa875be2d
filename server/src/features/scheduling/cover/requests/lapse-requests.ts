import { MINUTE, type Instant } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import {
  coverRequests,
  lockCompany,
  matching,
  readCompany,
  type CompanyRow,
  type CoverRequestRow,
  type Queryable,
} from '#db';
import type { Job } from '../../../../feature';
import { changeAsServer } from '../../../company/audit';
import { raiseAlerts } from '../../../messaging/alerts';
import { coverAlert, partiesOf, saveCoverRequest } from './cover-rows';
import { findStanding } from './standing-requests';

/** Every reader sees a lapse at once. This makes it final, and tells the people who were waiting. */
export const lapseRequestsJob: Job = {
  name: 'lapse-swaps-and-claims',
  everyMs: MINUTE,
  async run({ db, clock }) {
    const waiting = await db
      .selectDistinct({ companyId: coverRequests.companyId })
      .from(coverRequests)
      .where(eq(coverRequests.status, 'open'));
    for (const { companyId } of waiting) {
      const now = clock();
      const company = await readCompany(db, companyId);
      if (company.deletedAt !== null || (await findLapsed(db, company, now)).length === 0) continue;
      await changeAsServer(db, 'cover_request.cancelled', now, async (tx) => {
        for (const request of await findLapsed(tx, await lockCompany(tx, companyId), now)) {
          await saveCoverRequest(tx, { ...request, status: 'lapsed', decidedAt: now });
          const alerts = partiesOf(request).map((id) => coverAlert('cover_off', id, request, now));
          await raiseAlerts(tx, alerts, now);
        }
      });
    }
  },
};

async function findLapsed(
  db: Queryable,
  company: CompanyRow,
  now: Instant,
): Promise<CoverRequestRow[]> {
  const open = await db
    .select()
    .from(coverRequests)
    .where(matching(coverRequests, { companyId: company.id, status: 'open' }));
  const standing = await findStanding(db, company, open, now);
  return open.filter(({ id }) => !standing.has(id));
}
