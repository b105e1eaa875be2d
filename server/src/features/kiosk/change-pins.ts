import { randomInt } from 'node:crypto';
import { PIN_LENGTH } from '@attendance/contract';
import { inTransaction, kioskPins, overwriting, type Queryable } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { randomToken } from '../../secrets';
import type { Services } from '../../services';
import { memberInView } from '../members';
import { hashPin, isPinOf } from './check-pin';
import { readActivePeople, tellNamesakesApart } from './list-people';

const ROWS_AT_ONCE = 500;

export const setPin: UseCase<'setPin'> = async (services, { caller, params, body }) => {
  const [person] = await readActivePeople(services.db, caller.companyId, params.id);
  if (!person) throw new Refusal('not_found');
  await storePins(services, services.db, caller.companyId, [{ id: person.id, pin: body.pin }]);
};

export const drawPins: UseCase<'drawPins'> = (services, { caller: { companyId }, body }) =>
  inTransaction(services.db, async (tx) => {
    const wanted = new Set(body.memberIds);
    const items = tellNamesakesApart(await readActivePeople(tx, companyId))
      .filter(({ id }) => wanted.has(id))
      .map((person) => ({ ...person, pin: randomPin() }));
    if (items.length < wanted.size) throw new Refusal('not_found');
    for (let first = 0; first < items.length; first += ROWS_AT_ONCE)
      await storePins(services, tx, companyId, items.slice(first, first + ROWS_AT_ONCE));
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
  db: Queryable,
  companyId: string,
  pins: { id: string; pin: string }[],
): Promise<void> {
  const rows = pins.map(({ id, pin }) => {
    const salt = randomToken();
    return { companyId, memberId: id, salt, pinHash: hashPin(secret, salt, pin), setAt: clock() };
  });
  await db
    .insert(kioskPins)
    .values(rows)
    .onDuplicateKeyUpdate(overwriting(kioskPins, 'salt', 'pinHash', 'setAt'));
}
