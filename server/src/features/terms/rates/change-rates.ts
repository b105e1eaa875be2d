import { defaultStart, type LocalDate, type TermDates } from '@attendance/domain/calendar';
import { withRate, type NewRate, type Rate } from '@attendance/domain/pay';
import { inList, insertAll, jobRates, matching, rates, readCompany, type Transaction } from '#db';
import type { MemberCaller, MemberKey } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import { assertFound, found } from '../../../refusal';
import type { Services } from '../../../services';
import { watch } from '../../identity/writes';
import { changeTerms, type TermsChange } from '../dated-terms';
import { deleteJobRate, putJobRate } from './job-rates';
import { loadRates } from './list-rates';
import { assertRateUnlocked } from './locked-rates';
import { presentWage } from './present-wage';

export const setRate: UseCase<'setRate'> = async (services, request) => {
  const { params, body } = request;
  const { jobId = null, ...given } = body;
  const wage = presentWage(given);
  const from = await changeRates(services, request, params.id, body, async (tx, member, today) => {
    if (!jobId || !wage.hourlyRate)
      return found(await putRates(tx, [{ ...given, ...wage, ...member }], today));
    const rate = { ...member, jobId, hourlyRate: wage.hourlyRate, from: given.from ?? today };
    await putJobRate(tx, rate, given.replaces);
    return rate.from;
  });
  return { ...wage, from, jobId };
};

export const removeJobRate: UseCase<'removeJobRate'> = (services, request) => {
  const { params } = request;
  return changeRates(services, request, params.id, params, (tx, member) =>
    deleteJobRate(tx, { ...params, ...member }),
  );
};

export const removeRate: UseCase<'removeRate'> = (services, request) => {
  const { params } = request;
  return changeRates(services, request, params.id, params, (tx, member) =>
    deleteRate(tx, member, params.from),
  );
};

/**
 * Saves a rate for each of some members of one company, and gives the date that each got.
 * Call it inside `changeTerms`, which keeps rates out of locked days.
 */
export async function putRates(
  tx: Transaction,
  newRates: readonly (MemberKey & NewRate)[],
  today: LocalDate,
): Promise<LocalDate[]> {
  if (!newRates[0]) return [];
  const memberIds = newRates.map(({ memberId }) => memberId);
  await watch(
    tx,
    'wage',
    rates,
    matching(rates, { companyId: newRates[0].companyId }, inList(rates.memberId, memberIds)),
  );
  const ratesOf = await loadRates(tx, newRates[0].companyId, memberIds);
  const rows: (typeof rates.$inferInsert)[] = [];
  const dates: LocalDate[] = [];
  for (const { companyId, memberId, ...newRate } of newRates) {
    const stored: Rate[] = ratesOf.get(memberId) ?? [];
    if (newRate.replaces) await deleteRate(tx, { companyId, memberId }, newRate.replaces);
    for (const rate of withRate(stored, newRate, today))
      if (!stored.includes(rate)) rows.push({ ...rate, companyId, memberId });
    dates.push(newRate.from ?? defaultStart(stored, today));
  }
  const { hourlyRate, monthlySalary, monthlyHours, exempt } = rates;
  await insertAll(tx, rates, rows, [hourlyRate, monthlySalary, monthlyHours, exempt]);
  return dates;
}

function changeRates<Result extends string | void>(
  services: Services,
  request: WriteRequest<MemberCaller>,
  memberId: string,
  { from, replaces }: TermDates,
  write: (tx: Transaction, member: MemberKey, today: LocalDate) => Promise<Result>,
): Promise<Result> {
  const { companyId } = request.caller;
  const change: TermsChange = { subjects: ['rates'], memberIds: [memberId] };
  return changeTerms(services, request, change, async (tx, today) => {
    const company = await readCompany(tx, companyId);
    for (const date of [from, replaces])
      if (date) await assertRateUnlocked(tx, company, memberId, date);
    await watchWages(tx, { companyId, memberId });
    return write(tx, { companyId, memberId }, today);
  });
}

export async function watchWages(tx: Transaction, member: MemberKey): Promise<void> {
  await watch(tx, 'wage', rates, matching(rates, member));
  await watch(tx, 'wage', jobRates, matching(jobRates, member));
}

function deleteRate(tx: Transaction, member: MemberKey, from: LocalDate): Promise<void> {
  return tx
    .delete(rates)
    .where(matching(rates, { ...member, from }))
    .then(assertFound);
}
