import { toIso } from '@attendance/domain/calendar';
import { readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { listOffers } from '../joining';
import { readAccountData, readMemberData } from '../personal-data';
import { companyIdsOf, memberRowsOf } from './memberships';

export const downloadMyData: UseCase<'downloadMyData'> = async (services, { caller }) => {
  const { db, clock } = services;
  const companies: object[] = [];
  for (const id of await companyIdsOf(db, caller.userId)) {
    const { name, timeZone, currency } = await readCompany(db, id);
    const memberIds = (await memberRowsOf(db, caller.userId, id)).map((member) => member.id);
    companies.push({
      id,
      name,
      timeZone,
      currency,
      ...(await readMemberData(db, id, memberIds)),
    });
  }
  const data = {
    downloadedAt: toIso(clock()),
    account: await readAccountData(db, caller.userId),
    offers: (await listOffers(services, { caller })).items,
    companies,
  };
  return { name: 'my-data.json', content: JSON.stringify(data, null, 2) };
};
