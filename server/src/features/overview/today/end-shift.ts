import type { UseCase } from '../../../feature';
import { readTogether } from '../../../pacing/read-together';
import { submitPunch } from '../../clock/punches';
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

  const read = await readTogether(services, async ({ db, clock }) =>
    readMonthPay(db, await readAccount(db, caller), clock()),
  ).catch((error: unknown) =>
    services.log.error({ error }, 'An end was saved, but its month could not be read'),
  );
  return { ...shift, month: read?.month };
};
