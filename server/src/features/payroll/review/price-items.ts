import type { ReviewFix, ReviewItem } from '@attendance/contract';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import type { RecordedShift, SuggestedFix } from '@attendance/domain/corrections';
import type { CompanyRow, Queryable } from '#db';
import { loosePunch } from '../../clock/punches';
import { presentRequest } from '../../clock/requests';
import { presentShift } from '../../clock/shifts';
import { inBatches } from './in-batches';
import { loadPrices, type Prices } from './load-prices';
import type { OpenItem } from './read-open-items';
import type { ItemWithFix } from './suggest-fixes';

/** With what each flagged shift earns and each fix costs, oldest first. */
export async function priceItems(
  db: Queryable,
  company: CompanyRow,
  open: readonly ItemWithFix[],
): Promise<ReviewItem[]> {
  const items: ReviewItem[] = [];
  for (const batch of inBatches(open)) {
    const touched = batch
      .flatMap((item) => [item.fix, item.target, 'shift' in item ? item.shift : null])
      .filter((times) => times !== null);
    const prices = await loadPrices(db, company, batch, touched);
    for (const item of batch) {
      items.push({
        ...presentItem(item, prices),
        at: toIso(item.at),
        locked: item.locked,
        fix: presentFix(item, prices),
        obstacle: item.obstacle,
        related: item.related && presentBriefly(item.related),
      });
    }
  }
  return items;
}

function presentFix(item: ItemWithFix, prices: Prices): ReviewFix | null {
  const { memberId, fix, target } = item;
  if (!fix) return null;
  return {
    ...presentTimes(fix),
    resumedAt: fix.resumedAt ? toIso(fix.resumedAt) : undefined,
    shift: target && presentBriefly(target),
    basis: fix.basis,
    effect: prices.ofFix(memberId, fix, item.kind === 'request' ? item.request.jobId : null),
  };
}

function presentBriefly({ id, revision, flags, ...times }: RecordedShift): ReviewFix['shift'] {
  return { id, revision, flags: [...flags], ...presentTimes(times) };
}

function presentTimes(times: Pick<SuggestedFix, 'startAt' | 'endAt'>): {
  startAt: string;
  endAt: string | null;
} {
  return { startAt: toIso(times.startAt), endAt: isoOrNull(times.endAt) };
}

type ItemDetails<Item = ReviewItem> = Item extends { fix: unknown }
  ? Omit<Item, 'at' | 'locked' | 'fix' | 'obstacle' | 'related'>
  : never;

function presentItem(item: OpenItem, prices: Prices): ItemDetails {
  const { id, memberId, employee } = item;
  const about = { id, memberId, employee };
  if (item.kind === 'request') return { ...about, kind: 'request', request: presentRequest(item) };
  if (item.kind === 'shift') {
    const earns = prices.ofShift(memberId, id);
    return { ...about, kind: 'shift', shift: presentShift(item.shift), earns };
  }
  const { punch, refusal } = item;
  return { ...about, kind: 'refused_punch', edge: loosePunch(punch, item.at).edge, refusal };
}
