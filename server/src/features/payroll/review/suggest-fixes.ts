import type { Instant } from '@attendance/domain/calendar';
import {
  fixForPunch,
  fixForShift,
  obstacleToFix,
  obstacleToPunch,
  shiftBeside,
  type Evidence,
  type FixObstacle,
  type LoosePunch,
  type RecordedShift,
  type SuggestedFix,
} from '@attendance/domain/corrections';
import type { CompanyRow, Queryable } from '#db';
import {
  fixForRequest,
  gatherEvidence,
  obstacleToRequest,
  type MemberEvent,
} from '../../clock/corrections';
import { loosePunch } from '../../clock/punches';
import { punchOf } from '../../clock/requests';
import { lockedUntilFor } from '../../clock/shifts';
import { inBatches } from './in-batches';
import type { OpenItem } from './read-open-items';

export type ItemWithFix = OpenItem & {
  locked: boolean;
  fix: SuggestedFix | null;
  /** The stored shift that the fix would change. */
  target: RecordedShift | null;
  obstacle: FixObstacle['reason'] | null;
  /** With no fix: the shift in its way, or else one that a punch could belong to. */
  related: RecordedShift | null;
};

/** Gives each item its likely fix, oldest first. */
export async function suggestFixes(
  db: Queryable,
  company: CompanyRow,
  items: readonly OpenItem[],
  now: Instant,
): Promise<ItemWithFix[]> {
  const open: ItemWithFix[] = [];
  for (const batch of inBatches(items)) {
    const evidenceFor = await gatherEvidence(db, company, batch.flatMap(eventsOf), now);
    open.push(...batch.map((item) => withFix(company, item, evidenceFor(item))));
  }
  return open;
}

/** A request may move its shift days away, among other shifts. */
function eventsOf(item: OpenItem): MemberEvent[] {
  const asked = item.kind === 'request' ? [item.request.startAt, item.request.endAt] : [];
  return [item, ...asked.flatMap((at) => (at ? { memberId: item.memberId, at } : []))];
}

function withFix(company: CompanyRow, item: OpenItem, evidence: Evidence): ItemWithFix {
  const fix = likelyFix(item, evidence);
  const own = 'shift' in item ? item.shift : null;
  const target = [own, ...evidence.shifts].find((shift) => shift?.id === fix?.shiftId) ?? null;
  // A punch on the first unlocked morning may be about a night that began the day before.
  const locked = [item.at, fix?.startAt, target?.startAt].some(
    (at) => at !== undefined && at < lockedUntilFor(company, item),
  );
  const unfixed = { ...item, locked, fix: null, target: null, obstacle: null, related: null };
  if (locked) return unfixed;

  const obstacle = obstacleToItem(item, evidence) ?? (fix && obstacleToFix(fix, evidence));
  if (obstacle) return { ...unfixed, obstacle: obstacle.reason, related: obstacle.shift };
  if (fix) return { ...unfixed, fix, target };
  const punch = loosePunchOf(item);
  return { ...unfixed, related: (punch && shiftBeside(punch, evidence)) ?? null };
}

function loosePunchOf(item: OpenItem): LoosePunch | null {
  if (item.kind === 'shift') return null;
  return item.kind === 'request' ? punchOf(item.request) : loosePunch(item.punch, item.at);
}

function obstacleToItem(item: OpenItem, evidence: Evidence): FixObstacle | null {
  if (item.kind === 'request') return obstacleToRequest(item.request, item.shift, evidence);
  const punch = loosePunchOf(item);
  return punch && obstacleToPunch(punch, evidence);
}

function likelyFix(item: OpenItem, evidence: Evidence): SuggestedFix | null {
  if (item.kind === 'shift') return fixForShift(item.shift, evidence);
  if (item.kind === 'request') return fixForRequest(item.request, item.shift, evidence);
  return fixForPunch(loosePunch(item.punch, item.at), evidence);
}
