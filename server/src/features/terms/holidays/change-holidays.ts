import type { Holiday } from '@attendance/domain/pay';
import { holidays, insertAll, matching, stampSharedTerms, type TermSubject } from '#db';
import type { MemberCaller } from '../../../callers';
import type { UseCase, WriteRequest } from '../../../feature';
import type { Services } from '../../../services';
import { watch } from '../../identity/writes';
import { changeTerms } from '../dated-terms';

const subjects: TermSubject[] = ['holidays'];

export const addHoliday: UseCase<'addHoliday'> = async (services, request) => {
  await putHolidays(services, request, [request.body]);
  return request.body;
};

export const addHolidays: UseCase<'addHolidays'> = (services, request) =>
  putHolidays(services, request, request.body.holidays);

export const removeHoliday: UseCase<'removeHoliday'> = (services, request) =>
  changeTerms(services, request, { from: request.params.date, subjects }, async (tx, date) => {
    const isIt = matching(holidays, { companyId: request.caller.companyId, date });
    await watch(tx, 'holiday', holidays, isIt);
    await stampSharedTerms(tx, request.caller.companyId);
    await tx.delete(holidays).where(isIt);
  });

function putHolidays(
  services: Services,
  request: WriteRequest<MemberCaller>,
  added: Holiday[],
): Promise<void> {
  const [from] = added.map(({ date }) => date).sort();
  const { companyId } = request.caller;
  const rows = added.map((holiday) => ({ ...holiday, companyId }));
  return changeTerms(services, request, { from, subjects }, async (tx) => {
    await watch(tx, 'holiday', holidays, matching(holidays, { companyId }));
    await stampSharedTerms(tx, companyId);
    await insertAll(tx, holidays, rows, [holidays.name, holidays.startsAt]);
  });
}
