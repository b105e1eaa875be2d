import { datesIn, weekOf } from '@attendance/domain/calendar';
import { grantsOf, partTimeDays, type Accrual, type YearlyAccrual } from '@attendance/domain/leave';
import { WHOLE_COMPANY } from '@attendance/domain/schedules';
import { wallClockOf } from '@attendance/domain/time-zones';
import { desc, gte } from 'drizzle-orm';
import { deleteExactly, matching, ownYearlyDays, readCompany } from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput } from '../../../refusal';
import { record } from '../../identity/writes';
import { loadHours } from '../../scheduling/schedules';
import { readAccruingType } from '../../terms/leave-types';
import { readHolders } from './read-holders';
import { readUsualWork } from './read-usual-work';
import { changeAccount } from './set-balance';

export const getYearlyDays: UseCase<'getYearlyDays'> = async (
  { db, clock },
  { caller: { companyId }, params: { id: memberId, typeId } },
) => {
  const company = await readCompany(db, companyId);
  const { hiredOn } = found(await readHolders(db, company, [memberId]));
  const { accrual } = await readAccruingType(db, companyId, typeId);
  assertYearly(accrual);
  const today = wallClockOf(company.timeZone).dateAt(clock());
  const week = weekOf(today, 1);
  const [usualOf, hours, [latest]] = await Promise.all([
    readUsualWork(db, company, [memberId], today),
    loadHours(db, companyId, week, [memberId]),
    db
      .select()
      .from(ownYearlyDays)
      .where(matching(ownYearlyDays, { companyId, memberId, typeId }))
      .orderBy(desc(ownYearlyDays.from))
      .limit(1),
  ]);

  const grant = grantsOf(
    accrual,
    { hiredOn, ownDays: [] },
    hiredOn && hiredOn > today ? hiredOn : today,
  ).at(-1);
  const typeDays = grant?.yearlyDays || (accrual.steps[0]?.days ?? 0);
  const daysOf = (ownerId: string): number =>
    datesIn(week).filter((date) => hours.blocksOf(ownerId)(date).length > 0).length;
  // A company that opens every day has nobody who works all seven.
  const fullWeek = daysOf(WHOLE_COMPANY) === 6 ? 6 : 5;
  const ownWeek = hours.ownPlanOf(memberId, week.to)?.cycle;
  const daysAWeek =
    ownWeek?.filter((blocks) => blocks.length > 0).length || usualOf(memberId).weekdays.length;
  return {
    ownDays: latest?.days ?? null,
    typeDays,
    daysAWeek,
    fullWeek,
    share: partTimeDays(typeDays, daysAWeek, fullWeek),
    years: grant ? { current: grant.date, next: grant.until } : null,
  };
};

export const setYearlyDays: UseCase<'setYearlyDays'> = (services, request) =>
  changeAccount(services, request, async (tx, account, { accrual }) => {
    assertYearly(accrual);
    await deleteExactly(
      tx,
      ownYearlyDays,
      matching(ownYearlyDays, account, gte(ownYearlyDays.from, request.body.from)),
    );
    await tx.insert(ownYearlyDays).values({ ...account, ...request.body });
    record(tx, 'yearly_days', { ...account, ...request.body });
  });

function assertYearly(accrual: Accrual): asserts accrual is Accrual & YearlyAccrual {
  if (accrual.kind !== 'yearly')
    throw invalidInput({
      field: 'typeId',
      reason: 'no_balance',
      message: 'This type of leave is not earned by the year',
    });
}
