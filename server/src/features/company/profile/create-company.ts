import { eq } from 'drizzle-orm';
import { companies, newId, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { randomToken } from '../../../lib/secrets';
import { assertMayFound } from '../../identity/sign-in';
import { watch, writeOnce } from '../../identity/writes';
import { addMembers, lockUnattachedUser } from '../memberships';
import { newStaticToken } from '../qr';
import { knownCurrency, knownTimeZone } from './locale-choices';
import { presentCompany } from './present-company';

export const createCompany: UseCase<'createCompany'> = async (services, request) => {
  const { body } = request;
  const { userId } = request.caller;
  const id = await writeOnce(services, request, async (tx) => {
    const now = services.clock();
    const companyId = newId(now);
    await watch(tx, 'company', companies, eq(companies.id, companyId));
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
    const { displayName, email } = await lockUnattachedUser(tx, userId);
    assertMayFound(services, email);
    await addMembers(
      tx,
      [{ companyId, id: newId(now), userId, displayName, role: 'manager' }],
      now,
    );
    return companyId;
  });
  return presentCompany(await readCompany(services.db, id), services.clock());
};
