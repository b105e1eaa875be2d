import { floorToMinute, MINUTE, toIso, type Instant } from '@attendance/domain/calendar';
import { readQrPayload } from '@attendance/domain/punches';
import {
  displays,
  readCompany,
  type CompanyRow,
  type DisplayRow,
  type Queryable,
} from '../../../db';
import type { UseCase } from '../../../feature';
import { sameSecret } from '../../../lib/secrets';
import { minutesAccepted, rotatingToken } from '../../company/qr';
import { wasOutOfContact } from './contact';
import { isDisplay, readDisplay } from './display-row';

/** Twelve hours are still left just before the display asks again. */
const MINUTES_HELD = 12 * 60 + 15;

/** Made from the credential's hash, so pairing another device voids what the last one held. */
function reserveToken(company: CompanyRow, display: DisplayRow, instant: Instant): string {
  return rotatingToken(company, `reserve:${display.tokenHash}:`, instant);
}

export const getReserveCodes: UseCase<'getReserveCodes'> = async ({ db, clock }, { caller }) => {
  const [company, display] = await Promise.all([
    readCompany(db, caller.companyId),
    readDisplay(db, caller),
  ]);
  const from = floorToMinute(clock());
  return {
    prefix: `${company.id}.${display.id}-`,
    from: toIso(from),
    tokens: Array.from({ length: MINUTES_HELD }, (_, minute) =>
      reserveToken(company, display, from + minute * MINUTE),
    ),
  };
};

/** Any other kind of code is told by its shape, and costs no query. */
export async function isGoodReserveCode(
  db: Queryable,
  company: CompanyRow,
  payload: string,
  scannedAt: Instant,
): Promise<boolean> {
  const { companyId, token: bothParts = '' } = readQrPayload(payload) ?? {};
  const [, displayId, token] = /^(.+)-(.+)$/.exec(bothParts) ?? [];
  if (!displayId || !token || companyId !== company.id || company.qrMode !== 'dynamic')
    return false;

  const [display] = await db.select().from(displays).where(isDisplay({ companyId, displayId }));
  if (!display) return false;
  return minutesAccepted(scannedAt).some(
    (instant) =>
      wasOutOfContact(display, instant) &&
      sameSecret(token, reserveToken(company, display, instant)),
  );
}
