import { LATEST_DATE } from '@attendance/domain/calendar';
import { ownersOf, toWeekdayBlocks } from '@attendance/domain/schedules';
import type { UseCase } from '../../../feature';
import { memberInView } from '../../company/memberships';
import { readTermRevision } from '../../terms/dated-terms';
import { patternNames } from '../patterns';
import { ownedBy, plansWhere } from '../schedules';

export const listSchedules: UseCase<'listSchedules'> = async (
  { db },
  { caller, query: { memberId } },
) => {
  const { companyId } = caller;
  if (memberId) await memberInView(db, caller, memberId);
  const revision = await readTermRevision(db, companyId, 'hours', memberId);
  const [plans, names] = await Promise.all([
    plansWhere(db, ownedBy({ companyId, ...ownersOf(memberId ? [memberId] : undefined) })),
    patternNames(db, companyId),
  ]);
  const first = memberId ? undefined : plans[0];
  return {
    revision,
    items: plans.reverse().map(({ from, to, cycle, patternId, firstDay }) => ({
      from,
      to: to === LATEST_DATE ? null : to,
      coversEarlier: from === first?.from,
      days: cycle && toWeekdayBlocks(cycle),
      pattern:
        patternId && firstDay
          ? { id: patternId, name: names.get(patternId) ?? '', firstDay }
          : null,
    })),
  };
};
