import type { JobSwitch } from '@attendance/domain/punches';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import type { ShiftRow, Transaction } from '#db';
import { groupBy, groupByMember } from '../../../lib/group-by';
import { readWholeShifts, type Actor, type Timecard } from '../shifts';

export const beganWithSwitch = ({ startMethod }: ShiftRow): boolean => startMethod === 'job_switch';

/** Returns the shift that has the new job. */
export function switchJobOn(
  card: Timecard,
  { switched, split }: JobSwitch<ShiftRow>,
  jobId: string | null,
  actor: Actor,
): ShiftRow {
  if (switched.jobId === jobId) return switched;
  if (!split) return card.change(switched, { jobId }, { action: 'corrected', actor });

  const { zoneId, endAt, endMethod } = switched;
  card.change(
    switched,
    { endAt: split.at, endMethod: 'job_switch', flags: split.flagsBefore },
    { action: 'ended', actor },
  );
  return card.add(
    {
      zoneId,
      jobId,
      startAt: split.at,
      startMethod: 'job_switch',
      endAt,
      endMethod,
      flags: split.flagsAfter,
    },
    { action: 'started', actor },
  );
}

/** For those who have changed job, the shifts that came before, which their cards no longer hold. */
export async function loadSwitchedShifts(
  tx: Transaction,
  cards: readonly Timecard[],
): Promise<Map<string, ShiftRow[]>> {
  const needy = cards.filter(({ shifts }) => shifts.some(beganWithSwitch));
  const rows: ShiftRow[] = [];
  for (const [companyId, ofCompany] of groupBy(needy, ({ company }) => company.id)) {
    const starts = ofCompany.flatMap(({ shifts }) => shifts.map(({ startAt }) => startAt));
    const memberIds = ofCompany.map(({ member }) => member.memberId);
    const span = { startAt: Math.min(...starts) - MAX_OPEN_SHIFT, endAt: Math.max(...starts) };
    rows.push(...(await readWholeShifts(tx, { companyId, memberIds, ...span })));
  }
  return groupByMember(rows.filter(({ endMethod }) => endMethod === 'job_switch'));
}
