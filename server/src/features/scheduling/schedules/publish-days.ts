import type { Instant } from '@attendance/domain/calendar';
import { identicalBlocks, timesOf, type Schedules } from '@attendance/domain/schedules';
import type { CompanyRow, Transaction } from '#db';
import { groupByMember } from '../../../lib/group-by';
import { raiseAlerts, type NewAlert } from '../../messaging/alerts';
import { putDays, type MemberDay } from './day-rows';
import { findOverlaps, overlapRefusal, trimDays } from './overlaps';
import { prepareDays, type DayChange } from './prepare-days';

/** More would not fit a push. */
const DAYS_TOLD = 7;

export interface Publishing {
  now: Instant;
  /** They are not told of their own days. */
  actorId: string;
  /** Those whom the caller tells in its own way. */
  untold?: readonly string[];
  trimOverlaps?: boolean;
}

/** Call it with the company locked. Each person whose days move is told once, with what moved. */
export async function publishDays(
  tx: Transaction,
  company: CompanyRow,
  changes: readonly DayChange[],
  { now, actorId, untold = [], trimOverlaps }: Publishing,
): Promise<void> {
  if (changes.length === 0) return;
  const companyId = company.id;
  const { rota, range, people, days, revise } = await prepareDays(tx, company, changes);
  const { published: before } = rota;

  const overlaps = await findOverlaps(before, before.withDays(days), range, people);
  if (overlaps[0] && !trimOverlaps) throw overlapRefusal('days', overlaps[0]);
  await putDays(tx, companyId, days);
  await revise(days);
  await trimDays(tx, companyId, overlaps);

  const written = [...days, ...overlaps];
  const [after, writtenOf] = [before.withDays(written), groupByMember(written)];
  const alerts = people.flatMap(({ id, userId }): NewAlert[] => {
    if (!userId || id === actorId || untold.includes(id)) return [];
    const details = movesOf(before, after, id, writtenOf.get(id) ?? []);
    const alert = { companyId, memberId: id, shiftId: null, at: now };
    return details ? [{ ...alert, kind: 'schedule_changed', details }] : [];
  });
  await raiseAlerts(tx, alerts, now);
}

function movesOf(
  before: Schedules,
  after: Schedules,
  memberId: string,
  written: readonly MemberDay[],
): NewAlert['details'] | null {
  const [was, is] = [before.blocksOf(memberId), after.blocksOf(memberId)];
  const dates = [...new Set(written.map(({ date }) => date))]
    .filter((date) => !identicalBlocks(was(date), is(date)))
    .sort();
  if (dates.length === 0) return null;
  return {
    from: dates[0],
    to: dates.at(-1),
    days: dates
      .slice(0, DAYS_TOLD)
      .map((date) => ({ date, blocks: is(date).map(timesOf), was: was(date).map(timesOf) })),
    moreDays: dates.length > DAYS_TOLD ? dates.length - DAYS_TOLD : undefined,
  };
}
