import { randomInt } from 'node:crypto';
import { PIN_LENGTH } from '@attendance/contract';
import { insertAll, inTransaction, kioskPins, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { randomToken } from '../../../lib/secrets';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { memberInView } from '../../company/memberships';
import { writeOnce } from '../../identity/writes';
import { hashPin, isPinOf } from './check-pin';
import { readActivePeople, tellNamesakesApart } from './list-people';

export const setPin: UseCase<'setPin'> = (services, request) => {
  const { caller, params, body } = request;
  return writeOnce(services, request, async (tx) => {
    const { id } = found(await readActivePeople(tx, caller.companyId, params.id));
    await storePins(services, tx, caller.companyId, [{ id, pin: body.pin }]);
  });
};

export const drawPins: UseCase<'drawPins'> = (services, { caller: { companyId }, body }) =>
  inTransaction(services.db, async (tx) => {
    const wanted = new Set(body.memberIds);
    const items = tellNamesakesApart(await readActivePeople(tx, companyId))
      .filter(({ id }) => wanted.has(id))
      .map((person) => ({ ...person, pin: randomPin() }));
    if (items.length < wanted.size) throw new Refusal('not_found');
    await storePins(services, tx, companyId, items);
    return { items };
  });

export const removePin: UseCase<'removePin'> = async ({ db }, { caller, params }) => {
  await db.delete(kioskPins).where(isPinOf(await memberInView(db, caller, params.id)));
};

function randomPin(): string {
  return String(randomInt(10 ** PIN_LENGTH)).padStart(PIN_LENGTH, '0');
}

async function storePins(
  { secret, clock }: Services,
  tx: Transaction,
  companyId: string,
  pins: { id: string; pin: string }[],
): Promise<void> {
  const rows = pins.map(({ id, pin }) => {
    const salt = randomToken();
    return { companyId, memberId: id, salt, pinHash: hashPin(secret, salt, pin), setAt: clock() };
  });
  await insertAll(tx, kioskPins, rows, [kioskPins.salt, kioskPins.pinHash, kioskPins.setAt]);
}
