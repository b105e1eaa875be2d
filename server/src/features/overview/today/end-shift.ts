import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import { submitPunch } from '../../clock/punches';
import { loadPayTerms } from '../../payroll/figures';
import { readAccount } from './read-account';
import { readMonthPay } from './read-month-pay';

export const endShift: UseCase<'endShift'> = async (services, { caller, body }) => {
  const { insideZone, withMonth } = body;
  const shift = await submitPunch(services, caller, body, {
    kind: 'end',
    method: 'qr',
    insideZone,
  });
  if (!withMonth) return shift;

  const month = await readTogether(services, async ({ db, clock }) => {
    const [account, terms] = await Promise.all([
      readAccount(db, caller),
      loadPayTerms(db, caller.companyId),
    ]);
    return (await readMonthPay(db, account, terms, clock())).month;
  }).catch((error: unknown) =>
    services.log.error({ error }, 'An end was saved, but its month could not be read'),
  );
  return { ...shift, month: month ?? undefined };
};
