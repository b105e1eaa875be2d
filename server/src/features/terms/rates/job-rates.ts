import type { LocalDate } from '@attendance/domain/calendar';
import { toRate } from '@attendance/domain/money';
import type { JobRate } from '@attendance/domain/pay';
import {
  insertAll,
  jobRates,
  matching,
  memberRead,
  ofMembers,
  type MemberSlots,
  type Queryable,
  type Transaction,
} from '#db';
import type { MemberKey } from '../../../callers';
import { groupByMember } from '../../../lib/group-by';
import { assertFound } from '../../../refusal';
import { assertJob } from '../jobs';

const readJobRates = memberRead((db, which: MemberSlots) => {
  const { memberId, jobId, from, hourlyRate } = jobRates;
  return db
    .select({ memberId, jobId, from, hourlyRate })
    .from(jobRates)
    .where(ofMembers(which, jobRates));
});

export async function loadJobRates(
  db: Queryable,
  companyId: string,
  memberIds: readonly string[],
): Promise<Map<string, JobRate[]>> {
  const rows = await readJobRates(db, { companyId, memberIds });
  for (const row of rows) row.hourlyRate = toRate(row.hourlyRate);
  return groupByMember(rows);
}

export async function putJobRate(
  tx: Transaction,
  rate: MemberKey & JobRate,
  replaces?: LocalDate,
): Promise<void> {
  await assertJob(tx, rate.companyId, rate.jobId);
  if (replaces) await deleteJobRate(tx, { ...rate, from: replaces });
  await insertAll(tx, jobRates, [rate], [jobRates.hourlyRate]);
}

export function deleteJobRate(
  tx: Transaction,
  { companyId, memberId, jobId, from }: MemberKey & Omit<JobRate, 'hourlyRate'>,
): Promise<void> {
  return tx
    .delete(jobRates)
    .where(matching(jobRates, { companyId, memberId, jobId, from }))
    .then(assertFound);
}
