import { hasDoubtfulEnd } from '../../clock/corrections';
import type { ItemWithFix } from './suggest-fixes';

/**
 * Leaves out what deciding another item may settle or change: a flagged shift that its owner has
 * asked about, a loose punch whose fix is on offer already, and one whose fix would pass a doubtful
 * end unseen. Each comes back if that decision does not settle it.
 */
export function withoutDuplicates(open: readonly ItemWithFix[]): ItemWithFix[] {
  const doubtfulEnds = new Map(
    open.flatMap((item) =>
      item.kind === 'shift' && hasDoubtfulEnd(item.shift) ? [[item.id, item.shift.endAt]] : [],
    ),
  );
  const keepsDoubtfulEnd = ({ fix, target }: ItemWithFix): boolean =>
    target !== null && doubtfulEnds.get(target.id) === fix?.endAt;

  const askedAbout = new Set(
    open.map((item) => item.kind === 'request' && !keepsDoubtfulEnd(item) && item.target?.id),
  );
  const offered = new Set<string>();
  return open.filter((item) => {
    if (askedAbout.has(item.id)) return false;
    if (!item.fix) return true;
    const fix = `${item.memberId} ${item.fix.startAt} ${item.fix.endAt}`;
    const isLoosePunch =
      item.kind === 'request' ? item.request.punchAt !== null : item.kind === 'refused_punch';
    const isDuplicate = isLoosePunch && (offered.has(fix) || keepsDoubtfulEnd(item));
    offered.add(fix);
    return !isDuplicate;
  });
}
