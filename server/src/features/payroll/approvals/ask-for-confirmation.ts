import {
  HOUR,
  MINUTE,
  payPeriodOn,
  stepPeriod,
  type DateRange,
  type Instant,
} from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { needsSigning } from '@attendance/domain/timesheets';
import { and, eq, isNull } from 'drizzle-orm';
import { companies, inTransaction, lockCompany, type CompanyRow, type Transaction } from '#db';
import type { Job } from '../../../feature';
import { briefFiguresOf } from '../figures';
import { loadDayChecker, summaryOf } from './check-days';
import { tellOfPeriod } from './tell-of-period';

/** After a period's last midnight, so that its last night has ended and nobody is woken. */
const WAIT = 9 * HOUR;

export const askForConfirmation: Job = {
  name: 'ask for confirmation',
  everyMs: 10 * MINUTE,
  async run({ db, clock }) {
    const asking = await db
      .select()
      .from(companies)
      .where(and(eq(companies.asksConfirmation, true), isNull(companies.deletedAt)));
    for (const company of asking)
      if (periodToAskAbout(company, clock()))
        await inTransaction(db, async (tx) => ask(tx, await lockCompany(tx, company.id), clock()));
  },
};

function periodToAskAbout(company: CompanyRow, now: Instant): DateRange | null {
  const cycles = company.payCycles ?? [];
  const current = payPeriodOn(cycles, wallClockOf(company.timeZone).dateAt(now - WAIT));
  const ended = stepPeriod(cycles, current, -1);
  const settled = [company.confirmationAskedThrough, company.lockedThrough];
  return settled.some((date) => date && date >= ended.to) ? null : ended;
}

async function ask(tx: Transaction, company: CompanyRow, now: Instant): Promise<void> {
  const period = periodToAskAbout(company, now);
  if (!period) return;
  const check = await loadDayChecker(tx, company, period, now);
  const memberIds: string[] = [];
  for await (const figures of briefFiguresOf(tx, company, period))
    if (needsSigning(summaryOf(check(figures)).confirmation)) memberIds.push(figures.member.id);
  await tellOfPeriod(tx, 'confirm_hours', { companyId: company.id, memberIds }, period, now);
  await tx
    .update(companies)
    .set({ confirmationAskedThrough: period.to })
    .where(eq(companies.id, company.id));
}
