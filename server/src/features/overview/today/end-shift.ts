import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import { submitPunch } from '../../clock/punches';
import { readAccount } from './read-account';
import { readMonthPay } from './read-month-pay';
import { sharedTermsOf } from './shared-terms';

export const endShift: UseCase<'endShift'> = async (services, { caller, body }) => {
  const { insideZone, withMonth } = body;
  const shift = await submitPunch(services, caller, body, {
    kind: 'end',
    method: 'qr',
    insideZone,
  });
  if (!withMonth) return shift;

  const month = await readTogether(services, async (shared) => {
    const { db, clock } = shared;
    const account = await readAccount(db, caller);
    const terms = await sharedTermsOf(shared, account.company);
    return (await readMonthPay(db, account, terms, clock())).month;
  }).catch((error: unknown) =>
    services.log.error({ error }, 'An end was saved, but its month could not be read'),
  );
  return { ...shift, month: month ?? undefined };
};
