import type { ReviewItem } from '@attendance/contract';
import { DAY, toIso, type Instant } from '@attendance/domain/calendar';
import { fixForPunch, fixForShift, type Evidence, type Fix } from '@attendance/domain/corrections';
import { wallClockOf } from '@attendance/domain/time-zones';
import type { CompanyRow, Queryable } from '../../db';
import {
  fixForRequest,
  gatherEvidence,
  isoOrNull,
  loosePunch,
  presentRequest,
} from '../corrections';
import { presentShift } from '../shifts';
import { loadPrices, type Prices } from './load-prices';
import type { Matter } from './read-matters';

/** A batch takes a few milliseconds to work out, so punches never wait long behind one. */
const BATCH = { matters: 50, lasting: 31 * DAY };

/** Gives each matter its likely fix and its cost, oldest first. */
export async function weighMatters(
  db: Queryable,
  company: CompanyRow,
  matters: readonly Matter[],
  now: Instant,
): Promise<ReviewItem[]> {
  const isLocked = ({ at }: Matter): boolean =>
    wallClockOf(company.timeZone).dateAt(at) <= (company.lockedThrough ?? '');
  const items: ReviewItem[] = [];
  for (const batch of batchesOf(matters)) {
    const evidenceFor = await gatherEvidence(db, company, batch, now);
    const cases = batch.map((matter) => {
      const evidence = evidenceFor(matter);
      const fix = isLocked(matter) ? null : likelyFix(matter, evidence);
      const own = 'shift' in matter ? matter.shift : null;
      const fixed = [own, ...evidence.shifts].find((shift) => shift?.id === fix?.shiftId);
      return { matter, fix, fixed, touched: [fix, fixed, own].flatMap((times) => times ?? []) };
    });
    const prices = await loadPrices(
      db,
      company,
      batch,
      cases.flatMap(({ touched }) => touched),
    );
    for (const { matter, fix, fixed } of cases) {
      const priced = fix && {
        ...presentTimes(fix),
        shift: fixed ? { id: fixed.id, flags: [...fixed.flags], ...presentTimes(fixed) } : null,
        basis: fix.basis,
        effect: prices.ofFix(matter.memberId, fix),
      };
      items.push({
        ...presentMatter(matter, prices),
        at: toIso(matter.at),
        locked: isLocked(matter),
        fix: priced,
      });
    }
  }
  return items;
}

function batchesOf(matters: readonly Matter[]): Matter[][] {
  const batches: [Matter, ...Matter[]][] = [];
  for (const matter of [...matters].sort((a, b) => a.at - b.at)) {
    const batch = batches.at(-1);
    if (batch && batch.length < BATCH.matters && matter.at - batch[0].at < BATCH.lasting)
      batch.push(matter);
    else batches.push([matter]);
  }
  return batches;
}

function likelyFix(matter: Matter, evidence: Evidence): Fix | null {
  if (matter.kind === 'shift') return fixForShift(matter.shift, evidence);
  if (matter.kind === 'request') return fixForRequest(matter.request, matter.shift, evidence);
  return fixForPunch(loosePunch(matter.details.punch, matter.at), evidence);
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
