import type { Instant } from '@attendance/domain/calendar';
import {
  fixForPunch,
  fixForShift,
  type Evidence,
  type SuggestedFix,
} from '@attendance/domain/corrections';
import type { CompanyRow, Queryable } from '#db';
import { fixForRequest, gatherEvidence } from '../../clock/corrections';
import { loosePunch } from '../../clock/punches';
import { lockedUntilFor } from '../../clock/shifts';
import { inBatches } from './in-batches';
import type { OpenItem } from './read-open-items';

export type ItemWithFix = OpenItem & {
  locked: boolean;
  fix: SuggestedFix | null;
  /** The stored shift that the fix would change. */
  target: Evidence['shifts'][number] | null;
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
    const evidenceFor = await gatherEvidence(db, company, batch, now);
    open.push(...batch.map((item) => withFix(company, item, evidenceFor(item))));
  }
  return open;
}

function withFix(company: CompanyRow, item: OpenItem, evidence: Evidence): ItemWithFix {
  const fix = likelyFix(item, evidence);
  const own = 'shift' in item ? item.shift : null;
  const target = [own, ...evidence.shifts].find((shift) => shift?.id === fix?.shiftId) ?? null;
  // A punch on the first unlocked morning may be about a night that began the day before.
  const locked = [item.at, fix?.startAt, target?.startAt].some(
    (at) => at !== undefined && at < lockedUntilFor(company, item),
  );
  return { ...item, locked, ...(locked ? { fix: null, target: null } : { fix, target }) };
}

function likelyFix(item: OpenItem, evidence: Evidence): SuggestedFix | null {
  if (item.kind === 'shift') return fixForShift(item.shift, evidence);
  if (item.kind === 'request') return fixForRequest(item.request, item.shift, evidence);
  return fixForPunch(loosePunch(item.punch, item.at), evidence);
}
