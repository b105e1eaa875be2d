import { addDays, type LocalDate } from '@attendance/domain/calendar';
import { insertAll, matching, mealWaivers, readCompany, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { assertFound, Refusal } from '../../../refusal';
import { assertUnlocked } from '../../company/profile';
import { changeTerms } from '../../terms/dated-terms';
import { watch } from '../../identity/writes';
import { figuresOfMember, type DayFigures } from '../figures';

export const waiveMeal: UseCase<'waiveMeal'> = (services, request) => {
  const waiver = { ...request.body, companyId: request.caller.companyId };
  return changeTerms(services, request, { memberIds: [waiver.memberId] }, async (tx) => {
    const days = await weekWhileUnpaid(tx, waiver);
    // A day that was locked before meals were owed does not say so itself.
    const isOwed = days.some(({ lines }) =>
      lines.some(({ basis }) => basis?.dates?.includes(waiver.date)),
    );
    if (!isOwed && !days[0]?.missedMeal) throw new Refusal('no_missed_meal');
    const row = { ...waiver, createdAt: services.clock() };
    const { companyId, memberId, date } = waiver;
    await watch(
      tx,
      'meal_waiver',
      mealWaivers,
      matching(mealWaivers, { companyId, memberId, date }),
    );
    await insertAll(tx, mealWaivers, [row], [mealWaivers.reason]);
  });
};

export const removeMealWaiver: UseCase<'removeMealWaiver'> = (services, request) => {
  const { id: memberId, date } = request.params;
  const waiver = { companyId: request.caller.companyId, memberId, date };
  return changeTerms(services, request, { memberIds: [memberId] }, async (tx) => {
    await watch(tx, 'meal_waiver', mealWaivers, matching(mealWaivers, waiver));
    await tx.delete(mealWaivers).where(matching(mealWaivers, waiver)).then(assertFound);
    await weekWhileUnpaid(tx, waiver);
  });
};

/** Seven days from the duty's, unless the one that pays for its meal is locked. Its own may be. */
async function weekWhileUnpaid(
  tx: Transaction,
  { companyId, memberId, date }: MemberKey & { date: LocalDate },
): Promise<DayFigures[]> {
  const company = await readCompany(tx, companyId);
  const { days } = await figuresOfMember(
    tx,
    company,
    { from: date, to: addDays(date, 6) },
    memberId,
  );
  assertUnlocked(company, days.find((day) => day.settlesWeek)?.date ?? date);
  return days;
}
