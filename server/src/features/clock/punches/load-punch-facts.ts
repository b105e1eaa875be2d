import type { PunchFacts, ScanVerdict } from '@attendance/domain/punches';
import type { CompanyRow, ShiftRow, Transaction } from '#db';
import { checkQr } from '../../company/qr';
import { zonesInUse } from '../../company/zones';
import { isGoodReserveCode, readDisplaysOfCodes } from '../displays';
import { readUndecidedKioskPunches } from '../requests';
import { lockedUntilFor, type Timecard } from '../shifts';
import type { ReceivedPunch } from './punch-records';

/** Reads what a whole batch needs besides its timecards, and nothing that none of its punches does. */
export async function loadPunchFacts(
  tx: Transaction,
  batch: readonly ReceivedPunch[],
): Promise<(punch: ReceivedPunch, card: Timecard) => PunchFacts<ShiftRow>> {
  const starts = batch.filter(({ kind }) => kind === 'start');
  const [zones, displays, undecidedAt] = await Promise.all([
    starts.length > 0
      ? zonesInUse(
          tx,
          starts.map(({ companyId }) => companyId),
        )
      : [],
    readDisplaysOfCodes(tx, batch),
    readUndecidedKioskPunches(
      tx,
      batch.filter(({ method }) => method === 'kiosk'),
    ),
  ]);

  function checkScan(
    { qrPayload = '', happenedAt }: ReceivedPunch,
    company: CompanyRow,
  ): ScanVerdict {
    if (isGoodReserveCode(company, displays, qrPayload, happenedAt)) return 'reserve_code';
    return checkQr(company, qrPayload, happenedAt);
  }

  return (punch, { company, member, shifts }) => ({
    shifts,
    zones: zones.filter(({ companyId }) => companyId === company.id),
    lockedUntil: lockedUntilFor(company, member),
    locationConsent: Boolean(member.locationConsent),
    allowQrWithoutLocation: company.allowQrWithoutLocation,
    allowBreaks: company.allowBreaks,
    scan: punch.method === 'qr' ? checkScan(punch, company) : null,
    undecidedKioskPunchAt: undecidedAt.get(punch.memberId) ?? null,
  });
}
