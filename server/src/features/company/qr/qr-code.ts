import { randomBytes } from 'node:crypto';
import type { QrCode } from '@attendance/contract';
import { MINUTE, SECOND, type Instant } from '@attendance/domain/calendar';
import { readQrPayload, type ScanVerdict } from '@attendance/domain/punches';
import type { CompanyRow } from '#db';
import { keyedHash, sameSecret } from '../../../lib/secrets';

export function newStaticToken(): string {
  return randomBytes(16).toString('hex');
}

/** One minute's token in the series of that name. */
export function rotatingToken(company: CompanyRow, series: string, instant: Instant): string {
  return keyedHash(company.qrSecret, `${series}${Math.floor(instant / MINUTE)}`).slice(0, 16);
}

/** The process that drew a code may have a clock this far ahead of the one that judges it. */
const CLOCKS_APART = 5 * SECOND;

/** A scan may be of its own minute's code, of the one before or, as the minute ends, of the next. */
export function minutesAccepted(scannedAt: Instant): Instant[] {
  return [scannedAt, scannedAt - MINUTE, scannedAt + CLOCKS_APART];
}

function tokenAt(company: CompanyRow, instant: Instant): string {
  if (company.qrMode === 'static') return company.staticQrToken;
  return rotatingToken(company, company.id, instant);
}

export function qrCodeAt(company: CompanyRow, now: Instant): QrCode {
  return {
    payload: `${company.id}.${tokenAt(company, now)}`,
    mode: company.qrMode,
    refreshInMs: company.qrMode === 'dynamic' ? MINUTE - (now % MINUTE) : null,
  };
}

/** Judged at the time of the scan and not of its arrival, so that a scan made offline stays good. */
export function checkQr(company: CompanyRow, payload: string, scannedAt: Instant): ScanVerdict {
  const { companyId, token } = readQrPayload(payload) ?? {};
  if (!token) return 'qr_invalid';
  if (companyId !== company.id) return 'wrong_company';
  const isCurrent = minutesAccepted(scannedAt).some((at) =>
    sameSecret(token, tokenAt(company, at)),
  );
  return isCurrent ? 'valid' : 'qr_invalid';
}
