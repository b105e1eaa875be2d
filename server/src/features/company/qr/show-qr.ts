import { eq } from 'drizzle-orm';
import { companies, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { record, writeOnce } from '../../identity/writes';
import { newStaticToken, qrCodeAt } from './qr-code';

export const getCurrentQr: UseCase<'getCurrentQr'> = async ({ db, clock }, { caller }) =>
  qrCodeAt(await readCompany(db, caller.companyId), clock());

export const replaceStaticQr: UseCase<'replaceStaticQr'> = async (services, request) => {
  const { caller } = request;
  await writeOnce(services, request, async (tx) => {
    await tx
      .update(companies)
      .set({ staticQrToken: newStaticToken() })
      .where(eq(companies.id, caller.companyId));
    record(tx, 'qr_code', { companyId: caller.companyId });
  });
  return getCurrentQr(services, { caller });
};
