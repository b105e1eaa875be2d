import type { Instant, Span } from '@attendance/domain/calendar';
import { needsSchedule, type PunchFacts, type ScanVerdict } from '@attendance/domain/punches';
import { MAX_OPEN_SHIFT, MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, ShiftRow, Transaction, ZoneRow } from '#db';
import { checkQr } from '../../company/qr';
import { loadBreakSetting } from '../../terms/pay-rules';
import { isGoodReserveCode, readDisplaysOfCodes } from '../displays';
import { readUndecidedKioskPunches } from '../requests';
import { lockedUntilFor, type Timecard } from '../shifts';
import { loadBlocks } from './load-blocks';
import type { ReceivedPunch } from './punch-records';
import { beganWithSwitch, loadSwitchedShifts } from './switch-job';

/** Reads what a whole batch needs besides its timecards and zones, and nothing that none of its punches does. */
export async function loadPunchFacts(
  tx: Transaction,
  batch: readonly ReceivedPunch[],
  cards: readonly Timecard[],
): Promise<
  (punch: ReceivedPunch, card: Timecard, zones: readonly ZoneRow[]) => PunchFacts<ShiftRow>
> {
  const [displays, undecidedAt, blocks, breakSettings, switchedShiftsOf] = await Promise.all([
    readDisplaysOfCodes(tx, batch),
    readUndecidedKioskPunches(
      tx,
      batch.filter(({ method }) => method === 'kiosk'),
    ),
    loadNeededBlocks(tx, batch, cards),
    loadBreakSettings(tx, batch, cards),
    loadSwitchedShifts(tx, cards),
  ]);

  function checkScan(
    { qrPayload = '', happenedAt }: ReceivedPunch,
    company: CompanyRow,
  ): ScanVerdict {
    if (isGoodReserveCode(company, displays, qrPayload, happenedAt)) return 'reserve_code';
    return checkQr(company, qrPayload, happenedAt);
  }

  return (punch, { company, member, shifts }, zones) => ({
    shifts,
    zones,
    lockedUntil: lockedUntilFor(company, member),
    locationConsent: Boolean(member.locationConsent),
    allowQrWithoutLocation: company.allowQrWithoutLocation,
    allowBreaks: breakSettings.get(company.id)?.(punch.happenedAt) ?? false,
    switchedShifts: switchedShiftsOf.get(punch.memberId) ?? [],
    isCodeStatic: company.qrMode === 'static',
    blocks: blocks.get(punch.memberId) ?? [],
    wallClock: wallClockOf(company.timeZone),
    scan: punch.method === 'qr' ? checkScan(punch, company) : null,
    undecidedKioskPunchAt: undecidedAt.get(punch.memberId) ?? null,
  });
}

async function loadBreakSettings(
  tx: Transaction,
  batch: readonly ReceivedPunch[],
  cards: readonly Timecard[],
): Promise<Map<string, (at: Instant) => boolean>> {
  const withBreaks = new Set(
    batch.flatMap(({ kind, companyId }) => (kind === 'break' ? companyId : [])),
  );
  const settings = new Map<string, (at: Instant) => boolean>();
  for (const { company } of cards)
    if (withBreaks.delete(company.id))
      settings.set(company.id, await loadBreakSetting(tx, company));
  return settings;
}

async function loadNeededBlocks(
  tx: Transaction,
  batch: readonly ReceivedPunch[],
  cards: readonly Timecard[],
): Promise<Map<string, Span[]>> {
  const needy = cards.filter(({ member, shifts }) => {
    const own = batch.filter(({ memberId }) => memberId === member.memberId);
    // A second punch may end a shift that the first has yet to start.
    return (
      own.length > 1 ||
      shifts.some(beganWithSwitch) ||
      own.some((punch) => needsSchedule(punch, shifts))
    );
  });
  const blocks = new Map<string, Span[]>();
  for (const { company, member, now } of needy) {
    if (blocks.has(member.memberId)) continue;
    const memberIds = needy.flatMap((card) =>
      card.company.id === company.id ? card.member.memberId : [],
    );
    const reach = { startAt: now - MAX_PUNCH_AGE - MAX_OPEN_SHIFT, endAt: now };
    const blocksOf = await loadBlocks(tx, company, memberIds, reach);
    for (const memberId of memberIds) blocks.set(memberId, blocksOf(memberId));
  }
  return blocks;
}
