import type { Holiday } from '@attendance/domain/pay';
import { holidays, insertAll, matching } from '#db';
import type { UseCase } from '../../../feature';
import type { Services } from '../../../services';
import { changeTermsFrom } from '../dated-terms';

export const addHoliday: UseCase<'addHoliday'> = async (services, { caller, body }) => {
  await putHolidays(services, caller.companyId, [body]);
  return body;
};

export const addHolidays: UseCase<'addHolidays'> = (services, { caller, body }) =>
  putHolidays(services, caller.companyId, body.holidays);

export const removeHoliday: UseCase<'removeHoliday'> = (
  services,
  { caller: { companyId }, params },
) =>
  changeTermsFrom(services, companyId, params.date, async (tx, date) => {
    await tx.delete(holidays).where(matching(holidays, { companyId, date }));
  });

function putHolidays(services: Services, companyId: string, added: Holiday[]): Promise<void> {
  const [earliest] = added.map(({ date }) => date).sort();
  const rows = added.map((holiday) => ({ ...holiday, companyId }));
  return changeTermsFrom(services, companyId, earliest, (tx) =>
    insertAll(tx, holidays, rows, [holidays.name, holidays.startsAt]),
  );
}
