import { MINUTE, toIso } from '@attendance/domain/calendar';
import { displays, inTransaction, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { presentCompany } from '../../company/profile';
import { qrCodeAt } from '../../company/qr';
import { contactAfter } from './contact';
import { isDisplay, lockDisplay } from './display-row';

export const checkInDisplay: UseCase<'checkInDisplay'> = ({ db, clock }, { caller, body }) =>
  inTransaction(db, async (tx) => {
    const display = await lockDisplay(tx, caller);
    const now = clock();
    const contact =
      body.received && contactAfter(display, Math.min(Date.parse(body.received), now));
    await tx
      .update(displays)
      .set({ ...contact, lastSeenAt: now })
      .where(isDisplay(caller));

    const company = await readCompany(tx, caller.companyId);
    return {
      name: display.name,
      kiosk: display.kiosk,
      company: presentCompany(company, now),
      issuedAt: toIso(now),
      payloads: [now, now + MINUTE].map((instant) => qrCodeAt(company, instant).payload),
    };
  });
