import { HOUR } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { and, isNotNull, isNull, or } from 'drizzle-orm';
import { companies, inList, lockCompany, matching, members } from '#db';
import type { Job } from '../../../feature';
import type { Services } from '../../../services';
import { record } from '../../identity/writes';
import { changeAsServer } from '../../company/audit';
import { eraseMember } from '../personal-data';
import { readErasures } from './read-erasures';

/** Managers' changes wait for a batch. */
const BATCH = 50;

export const eraseLeaversJob: Job = {
  name: 'erase-leavers',
  everyMs: HOUR,
  async run(services) {
    const retaining = await services.db
      .select({ id: companies.id })
      .from(companies)
      .where(and(isNotNull(companies.retentionYears), isNull(companies.deletedAt)));
    for (const { id } of retaining) while (await eraseBatch(services, id));
  },
};

/** Whether more are due. Who is due is read under the lock, so someone just restored is spared. */
function eraseBatch({ db, clock }: Services, companyId: string): Promise<boolean> {
  return changeAsServer(db, 'member.erased', clock(), async (tx) => {
    const company = await lockCompany(tx, companyId);
    const today = wallClockOf(company.timeZone).dateAt(clock());
    const due = (await readErasures(tx, company)).filter(({ erasedOn }) => erasedOn <= today);
    const ids = due.slice(0, BATCH).map(({ memberId }) => memberId);
    const rows = await tx
      .select({ companyId: members.companyId, memberId: members.id })
      .from(members)
      .where(
        matching(
          members,
          { companyId },
          or(inList(members.id, ids), inList(members.linkedTo, ids)),
        ),
      );
    for (const member of rows) await eraseMember(tx, member);
    for (const id of ids) record(tx, 'member', { companyId, id });
    return due.length > BATCH;
  });
}
