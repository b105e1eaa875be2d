import { may } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { decidePunch, needsManager, type PunchDecision } from '@attendance/domain/punches';
import { MAX_OPEN_SHIFT, MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import { LONGEST_BREAK } from '@attendance/domain/workday';
import {
  beginReading,
  insertAll,
  inTransaction,
  punches,
  type NewPunchRow,
  type Queryable,
  type ShiftRow,
  type ZoneRow,
} from '#db';
import type { Services } from '../../../services';
import { zonesInUse } from '../../company/zones';
import { fileGapRequest, fileKioskRequest } from '../requests';
import {
  CLOSED_BY_SERVER,
  loadTimecards,
  saveTimecards,
  type Actor,
  type Timecard,
} from '../shifts';
import { loadPunchFacts } from './load-punch-facts';
import {
  punchKey,
  readFirstOutcomes,
  toPunchRow,
  type PunchOutcome,
  type ReceivedPunch,
} from './punch-records';
import { loadRotaJobs } from './rota-jobs';
import { switchJobOn } from './switch-job';

/**
 * Loads, decides each punch in order, and saves, in one transaction. There is no outcome for a
 * member whom another transaction holds.
 */
export async function recordPunches(
  { db, clock }: Services,
  batch: ReceivedPunch[],
): Promise<(PunchOutcome | undefined)[]> {
  const since = Math.min(...batch.map(earliestReachOf));
  // No member's lock guards these, so they are read while it is taken.
  const starts = batch.filter(({ kind }) => kind === 'start');
  const unguarded =
    starts.length > 0 ? await beginReading(db, (beside) => loadForStarts(beside, starts)) : null;
  return inTransaction(db, async (tx) => {
    const now = clock();
    const cards = await loadTimecards(tx, batch, { now, since, skipBusy: true });
    const [known, factsOf, forStarts] = await Promise.all([
      readFirstOutcomes(tx, batch),
      loadPunchFacts(tx, batch, cards),
      unguarded?.result,
    ]);

    const rows: NewPunchRow[] = [];
    const forApproval: { punch: ReceivedPunch; cutShort?: ShiftRow }[] = [];
    const outcomes = batch.map((sent): PunchOutcome | undefined => {
      const card = cards.find(({ member }) => member.memberId === sent.memberId);
      const first = known.get(punchKey(sent));
      if (first || !card) return first;
      if (card.member.status !== 'active' || !may(card.member, 'shifts.work'))
        return { refusal: 'forbidden' };

      const punch = forStarts?.withJob(sent, card) ?? sent;
      const decision = decidePunch(punch, factsOf(punch, card, forStarts?.zones ?? []));
      const { row, outcome } = enterOn(card, punch, decision);
      rows.push(row);
      if (row.verdict === 'sent_for_approval') forApproval.push({ punch, ...decision });
      if (punch.clientId) known.set(punchKey(punch), outcome);
      return outcome;
    });

    await saveTimecards(tx, cards, now);
    await insertAll(tx, punches, rows);
    for (const { punch, cutShort } of forApproval)
      await (cutShort ? fileGapRequest(tx, punch, cutShort) : fileKioskRequest(tx, punch));
    return outcomes;
  });
}

async function loadForStarts(
  db: Queryable,
  starts: readonly ReceivedPunch[],
): Promise<{ zones: ZoneRow[]; withJob: Awaited<ReturnType<typeof loadRotaJobs>> }> {
  const companyIds = starts.map(({ companyId }) => companyId);
  const [zones, withJob] = await Promise.all([
    zonesInUse(db, companyIds),
    loadRotaJobs(db, starts),
  ]);
  return { zones, withJob };
}

/**
 * Someone who says that they are leaving may mean a shift that was cut short hours ago, and someone
 * who is back from a break goes on with its job.
 */
function earliestReachOf({ kind, answered, happenedAt, arrivedAt }: ReceivedPunch): Instant {
  const ofEnd = kind === 'end' && answered !== undefined ? MAX_OPEN_SHIFT : 0;
  const lookBack = kind === 'start' ? LONGEST_BREAK : ofEnd;
  return Math.max(happenedAt, arrivedAt - MAX_PUNCH_AGE) - lookBack;
}

function enterOn(
  card: Timecard,
  punch: ReceivedPunch,
  decision: PunchDecision<ShiftRow>,
): { row: NewPunchRow; outcome: PunchOutcome } {
  const { kind, clientId } = punch;
  if ('refusal' in decision) {
    const row = toPunchRow(punch, decision.refusal);
    if (needsManager(punch, decision.refusal)) {
      // Review puts times right, and a change of job has none to put right.
      if (kind !== 'switch') row.review = 'open';
      card.alert('punch_refused', row.happenedAt, null, {
        refusal: decision.refusal,
        punch: kind,
        punchId: clientId,
      });
    }
    return { row, outcome: decision };
  }
  const shift = changeShifts(card, punch, decision);
  if (kind === 'exit') card.alert('auto_exit', punch.happenedAt, shift);
  return {
    row: toPunchRow(punch, shift.needsReview ? 'flagged' : 'accepted', shift),
    outcome: { shift },
  };
}

function changeShifts(
  card: Timecard,
  { memberId, displayId, jobId = null }: ReceivedPunch,
  decision: Exclude<PunchDecision<ShiftRow>, { refusal: unknown }>,
): ShiftRow {
  const actor: Actor = { kind: displayId ? 'display' : 'member', id: displayId ?? memberId };
  if ('switched' in decision) return switchJobOn(card, decision, jobId, actor);
  if ('end' in decision)
    return card.change(decision.shift, decision.end, { action: 'ended', actor });
  const { start, forgotten } = decision;
  if (forgotten) card.change(forgotten.shift, forgotten.end, CLOSED_BY_SERVER);
  return card.add({ ...start, jobId }, { action: 'started', actor });
}
