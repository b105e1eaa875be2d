import type { ReviewItem } from '@attendance/contract';

/**
 * Leaves out what deciding another item may settle: a flagged shift that its owner has asked about,
 * and a loose punch whose fix is on offer already. Each comes back if that decision does not.
 */
export function withoutEchoes(items: readonly ReviewItem[]): ReviewItem[] {
  const askedAbout = new Set(items.map((item) => item.kind === 'request' && item.fix?.shift?.id));
  const offered = new Set<string>();
  return items.filter((item) => {
    if (askedAbout.has(item.id)) return false;
    if (item.kind === 'missing_rate' || !item.fix) return true;
    const fix = `${item.memberId} ${item.fix.startAt} ${item.fix.endAt}`;
    const isLoosePunch =
      item.kind === 'request' ? item.request.punch !== null : item.kind === 'refused_punch';
    const isEcho = isLoosePunch && offered.has(fix);
    offered.add(fix);
    return !isEcho;
  });
}
