import { rangeOf, type Reply } from '@attendance/contract';
import type { DateRange, Instant } from '@attendance/domain/calendar';
import { isInReview } from '@attendance/domain/timesheets';
import { lockCompany, readCompany, type CompanyRow, type Queryable, type SignOffRow } from '#db';
import type { UseCase } from '../../../feature';
import { assertMembers } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { writeOnce } from '../../identity/writes';
import { briefFiguresOf } from '../figures';
import { loadDayChecker, summaryOf } from './check-days';
import { noteDays } from './note-days';
import { readDecisions } from './read-decisions';
import { signOff, stampsToSign } from './sign-off';

interface Verdicts extends Reply<'approveTimesheets'> {
  toSign: Map<string, SignOffRow['stamps'] | null>;
}

/** No member is held meanwhile: hours that change after they were read no longer match their stamps. */
export const approveTimesheets: UseCase<'approveTimesheets'> = async (services, request) => {
  const { caller, body } = request;
  const { db, clock } = services;
  const range = rangeOf(body);
  const seen = new Map(body.people.map(({ memberId, digest }) => [memberId, digest]));
  let verdicts: Verdicts | undefined;
  await writeOnce(services, request, async (tx) => {
    const company = await lockCompany(tx, caller.companyId);
    await assertMembers(tx, company.id, [...seen.keys()]);
    assertUnlocked(company, range.to);
    verdicts = await judge(tx, company, range, seen, clock());
    await signOff(tx, 'approval', caller, range, verdicts.toSign, clock());
  });
  return verdicts ?? judge(db, await readCompany(db, caller.companyId), range, seen, clock());
};

async function judge(
  db: Queryable,
  company: CompanyRow,
  range: DateRange,
  seenDigests: ReadonlyMap<string, number | undefined>,
  now: Instant,
): Promise<Verdicts> {
  const memberIds = [...seenDigests.keys()];
  const check = await loadDayChecker(db, company, range, now, memberIds);
  const decisionsOf = await readDecisions(db, company, range, memberIds);
  const { left, toSign }: Verdicts = { left: [], toSign: new Map() };

  for await (const figures of briefFiguresOf(db, company, range, { memberIds })) {
    const memberId = figures.member.id;
    const days = check(figures);
    const { digest } = summaryOf(days);
    const notes = noteDays(
      company,
      days.filter(({ stamp }) => stamp),
      decisionsOf.get(memberId),
    );
    if (notes.some(({ needsLook, checks }) => needsLook && checks.some(isInReview)))
      left.push({ memberId, because: 'in_review' });
    else if (digest !== (seenDigests.get(memberId) ?? digest))
      left.push({ memberId, because: 'changed' });
    else toSign.set(memberId, stampsToSign('approval', days));
  }
  return { left, toSign };
}
