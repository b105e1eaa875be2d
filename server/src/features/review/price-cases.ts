import type { ReviewFix, ReviewItem } from '@attendance/contract';
import { isoOrNull, toIso } from '@attendance/domain/calendar';
import type { Fix } from '@attendance/domain/corrections';
import type { CompanyRow, Queryable } from '../../db';
import { loosePunch, presentRequest } from '../corrections';
import { presentShift } from '../shifts';
import type { Case } from './find-fixes';
import { inBatches } from './in-batches';
import { loadPrices, type Prices } from './load-prices';
import type { Matter } from './read-matters';

/** With what each flagged shift earns and each fix costs, oldest first. */
export async function priceCases(
  db: Queryable,
  company: CompanyRow,
  cases: readonly Case[],
): Promise<ReviewItem[]> {
  const items: ReviewItem[] = [];
  for (const batch of inBatches(cases)) {
    const touched = batch
      .flatMap((item) => [item.fix, item.target, 'shift' in item ? item.shift : null])
      .filter((times) => times !== null);
    const prices = await loadPrices(db, company, batch, touched);
    for (const item of batch) {
      items.push({
        ...presentMatter(item, prices),
        at: toIso(item.at),
        locked: item.locked,
        fix: presentFix(item, prices),
      });
    }
  }
  return items;
}

function presentFix({ memberId, fix, target }: Case, prices: Prices): ReviewFix | null {
  if (!fix) return null;
  return {
    ...presentTimes(fix),
    shift: target && { id: target.id, flags: [...target.flags], ...presentTimes(target) },
    basis: fix.basis,
    effect: prices.ofFix(memberId, fix),
  };
}

function presentTimes(times: Pick<Fix, 'startAt' | 'endAt'>): {
  startAt: string;
  endAt: string | null;
} {
  return { startAt: toIso(times.startAt), endAt: isoOrNull(times.endAt) };
}

type Particulars<Item = ReviewItem> = Item extends { fix: unknown }
  ? Omit<Item, 'at' | 'locked' | 'fix'>
  : never;

function presentMatter(matter: Matter, prices: Prices): Particulars {
  const { id, memberId, employee } = matter;
  const about = { id, memberId, employee };
  if (matter.kind === 'request')
    return { ...about, kind: 'request', request: presentRequest(matter) };
  if (matter.kind === 'shift') {
    const earns = prices.ofShift(memberId, id);
    return { ...about, kind: 'shift', shift: presentShift(matter.shift), earns };
  }
  const { punch, refusal = 'internal' } = matter.details;
  return { ...about, kind: 'refused_punch', edge: loosePunch(punch, matter.at).edge, refusal };
}
