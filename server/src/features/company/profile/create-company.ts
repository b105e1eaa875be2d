import { companies, inTransaction, newId, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { randomToken } from '../../../lib/secrets';
import { addMembers, lockUnattachedUser } from '../memberships';
import { newStaticToken } from '../qr';
import { knownCurrency, knownTimeZone } from './locale-choices';
import { presentCompany } from './present-company';

export const createCompany: UseCase<'createCompany'> = (
  { db, clock },
  { caller: { userId }, body },
) =>
  inTransaction(db, async (tx) => {
    const now = clock();
    const companyId = newId(now);
    await tx.insert(companies).values({
      id: companyId,
      name: body.name,
      timeZone: knownTimeZone(body.timeZone),
      currency: knownCurrency(body.currency),
      qrMode: 'dynamic',
      qrSecret: randomToken(),
      staticQrToken: newStaticToken(),
      createdAt: now,
    });
    const { displayName } = await lockUnattachedUser(tx, userId);
    await addMembers(
      tx,
      [{ companyId, id: newId(now), userId, displayName, role: 'manager' }],
      now,
    );
    return presentCompany(await readCompany(tx, companyId), now);
  });
