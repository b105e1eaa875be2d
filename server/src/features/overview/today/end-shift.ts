import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import { submitPunch } from '../../clock/punches';
import { sharedTermsOf } from '../../clock/shared-terms';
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
    const account = await readAccount(db, caller);
    const terms = await sharedTermsOf(services, db, account.company);
    return (await readMonthPay(db, account, terms, clock())).month;
  }).catch((error: unknown) =>
    services.log.error({ error }, 'An end was saved, but its month could not be read'),
  );
  return { ...shift, month: month ?? undefined };
};
