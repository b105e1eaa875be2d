import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';
import { lockUnattachedUser } from '../../company/memberships';
import { presentCompany } from '../../company/profile';
import { writeOnce } from '../../identity/writes';
import { reopenCompany } from './reopen-company';
import { listDeletedCompanies } from './restorable';

export const restoreCompany: UseCase<'restoreCompany'> = async (services, request) => {
  const { caller, query } = request;
  const now = services.clock();
  const companyId = await writeOnce(services, request, async (tx) => {
    await lockUnattachedUser(tx, caller.userId);
    const theirs = (await listDeletedCompanies(tx, caller.userId, now)).filter(
      ({ id }) => id === (query.companyId ?? id),
    );
    const company = theirs.find(({ mayRestore }) => mayRestore);
    if (!company) throw new Refusal(theirs.length > 0 ? 'forbidden' : 'nothing_to_restore');
    await reopenCompany(tx, company.id, now);
    return company.id;
  });
  return presentCompany(await readCompany(services.db, companyId), now);
};
