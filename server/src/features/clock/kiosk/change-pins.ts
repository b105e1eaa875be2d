import { randomInt } from 'node:crypto';
import { PIN_LENGTH } from '@attendance/contract';
import { insertAll, inTransaction, kioskPins, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { randomToken } from '../../../lib/secrets';
import { found, Refusal } from '../../../refusal';
import type { Services } from '../../../services';
import { memberInView } from '../../company/memberships';
import { record, recordingChanges, watch, writeOnce } from '../../identity/writes';
import { hashPin, isPinOf } from './check-pin';
import { readActivePeople, tellNamesakesApart } from './list-people';

export const setPin: UseCase<'setPin'> = (services, request) => {
  const { caller, params, body } = request;
  return writeOnce(services, request, async (tx) => {
    const { id } = found(await readActivePeople(tx, caller.companyId, params.id));
    await storePins(services, tx, caller.companyId, [{ id, pin: body.pin }]);
  });
};

export const drawPins: UseCase<'drawPins'> = (services, { caller: { companyId }, body, audit }) =>
  inTransaction(services.db, async (tx) => {
    const wanted = new Set(body.memberIds);
    const items = tellNamesakesApart(await readActivePeople(tx, companyId))
      .filter(({ id }) => wanted.has(id))
      .map((person) => ({ ...person, pin: randomPin() }));
    if (items.length < wanted.size) throw new Refusal('not_found');
    await recordingChanges(tx, { audit }, () => storePins(services, tx, companyId, items));
    return { items };
  });

export const removePin: UseCase<'removePin'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const isTheirs = isPinOf(await memberInView(tx, request.caller, request.params.id));
    await watch(tx, 'pin', kioskPins, isTheirs);
    await tx.delete(kioskPins).where(isTheirs);
  });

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
  for (const { id } of pins) record(tx, 'pin', { companyId, memberId: id });
  await insertAll(tx, kioskPins, rows, [kioskPins.salt, kioskPins.pinHash, kioskPins.setAt]);
}
