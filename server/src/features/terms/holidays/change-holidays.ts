import type { Holiday } from '@attendance/domain/pay';
import { and, eq } from 'drizzle-orm';
import { holidays, insertAll } from '../../../db';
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
    await tx
      .delete(holidays)
      .where(and(eq(holidays.companyId, companyId), eq(holidays.date, date)));
  });

function putHolidays(services: Services, companyId: string, added: Holiday[]): Promise<void> {
  const [earliest] = added.map(({ date }) => date).sort();
  const rows = added.map((holiday) => ({ ...holiday, companyId }));
  return changeTermsFrom(services, companyId, earliest, (tx) =>
    insertAll(tx, holidays, rows, [holidays.name, holidays.startsAt]),
  );
}
