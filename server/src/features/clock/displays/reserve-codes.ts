import { floorToMinute, MINUTE, toIso, type Instant } from '@attendance/domain/calendar';
import { readQrPayload } from '@attendance/domain/punches';
import { or } from 'drizzle-orm';
import { displays, readCompany, type CompanyRow, type DisplayRow, type Queryable } from '#db';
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

function readReserveCode(
  payload = '',
): Partial<Record<'companyId' | 'displayId' | 'token', string>> {
  const { companyId, token: bothParts = '' } = readQrPayload(payload) ?? {};
  const [, displayId, token] = /^(.+)-(.+)$/.exec(bothParts) ?? [];
  return { companyId, displayId, token };
}

/** Any other kind of code is told by its shape, and costs no query. */
export async function readDisplaysOfCodes(
  db: Queryable,
  scans: readonly { companyId: string; qrPayload?: string }[],
): Promise<DisplayRow[]> {
  const named = scans.flatMap(({ companyId, qrPayload }) => {
    const { displayId } = readReserveCode(qrPayload);
    return displayId ? [isDisplay({ companyId, displayId })] : [];
  });
  return named.length > 0
    ? db
        .select()
        .from(displays)
        .where(or(...named))
    : [];
}

export function isGoodReserveCode(
  company: CompanyRow,
  known: readonly DisplayRow[],
  payload: string,
  scannedAt: Instant,
): boolean {
  const { companyId, displayId, token } = readReserveCode(payload);
  const display = known.find((row) => row.companyId === company.id && row.id === displayId);
  if (!display || !token || companyId !== company.id || company.qrMode !== 'dynamic') return false;
  return minutesAccepted(scannedAt).some(
    (instant) =>
      wasOutOfContact(display, instant) &&
      sameSecret(token, reserveToken(company, display, instant)),
  );
}
