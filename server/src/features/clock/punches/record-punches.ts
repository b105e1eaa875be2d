import { may } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { decidePunch, needsManager, type PunchDecision } from '@attendance/domain/punches';
import { MAX_OPEN_SHIFT, MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import { LONGEST_BREAK } from '@attendance/domain/workday';
import {
  insertAll,
  inTransaction,
  isDuplicateKey,
  punches,
  type NewPunchRow,
  type ShiftRow,
} from '#db';
import { oncePerServer, type Services } from '../../../services';
import { fileGapRequest, fileKioskRequest } from '../requests';
import {
  CLOSED_BY_SERVER,
  loadTimecards,
  saveTimecards,
  type Actor,
  type Timecard,
} from '../shifts';
import { loadPunchFacts } from './load-punch-facts';
import { loadStartTerms } from './load-start-terms';
import {
  punchKey,
  readFirstOutcomes,
  toPunchRow,
  type PunchOutcome,
  type ReceivedPunch,
} from './punch-records';
import { switchJobOn } from './switch-job';

/** Repeats come in crowds, as after an outage, when doing each batch twice would bring still more. */
const BATCHES_CHECKED_AFTER_REPEAT = 50;

const repeatsOf = oncePerServer(() => ({ batchesToCheck: 0 }));

/**
 * Loads, decides each punch in order, and saves, in one transaction. There is no outcome for a
 * member whom another transaction holds.
 */
export async function recordPunches(
  services: Services,
  batch: ReceivedPunch[],
): Promise<(PunchOutcome | undefined)[]> {
  const repeats = repeatsOf(services);
  const looksUpIds = repeats.batchesToCheck > 0;
  if (looksUpIds) repeats.batchesToCheck--;
  try {
    // Nearly every punch is new, so as a rule none is looked for. The row of a repeat breaks a unique key.
    return await attempt(services, batch, { looksUpIds });
  } catch (error) {
    if (!isDuplicateKey(error)) throw error;
    repeats.batchesToCheck = BATCHES_CHECKED_AFTER_REPEAT;
    return attempt(services, batch, { looksUpIds: true });
  }
}

async function attempt(
  services: Services,
  batch: ReceivedPunch[],
  { looksUpIds }: { looksUpIds: boolean },
): Promise<(PunchOutcome | undefined)[]> {
  const since = Math.min(...batch.map(earliestReachOf));
  return inTransaction(services.db, async (tx) => {
    const now = services.clock();
    const cards = await loadTimecards(tx, batch, { now, since, skipBusy: true });
    const cardOf = ({ memberId }: ReceivedPunch): Timecard | undefined =>
      cards.find(({ member }) => member.memberId === memberId);
    // One who may not punch now gets no row, and so no key would tell of their repeat.
    const sought = batch.filter((sent) => looksUpIds || !mayPunch(cardOf(sent)));
    const known = await readFirstOutcomes(tx, sought);
    const { zonesOf, withJob } = await loadStartTerms(services, tx, batch, cards);
    const factsOf = await loadPunchFacts(tx, batch, cards);

    const rows: NewPunchRow[] = [];
    const forApproval: { punch: ReceivedPunch; cutShort?: ShiftRow }[] = [];
    const outcomes = batch.map((sent): PunchOutcome | undefined => {
      const card = cardOf(sent);
      const first = known.get(punchKey(sent));
      if (first || !card) return first;
      if (!mayPunch(card)) return { refusal: 'forbidden' };

      const punch = withJob(sent, card);
      const decision = decidePunch(punch, factsOf(punch, card, zonesOf(card)));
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

function mayPunch(card: Timecard | undefined): boolean {
  return card?.member.status === 'active' && may(card.member, 'shifts.work');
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
