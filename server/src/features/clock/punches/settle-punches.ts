import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import {
  insertAll,
  inTransaction,
  punches,
  type PunchOutcome,
  type Transaction,
} from '../../../db';
import type { Services } from '../../../services';
import { withTimecards, type Timecard } from '../shifts';
import { zonesInUse } from '../../company/zones';
import { judgePunch } from './judge-punch';
import { readPunches } from './known-punches';
import type { Punch } from './punch';

const keyOf = ({ memberId, id }: Pick<Punch, 'memberId' | 'id'>): string => `${memberId}:${id}`;

/**
 * Judges punches in order and stores each outcome with its effect, in one transaction. There is
 * no outcome for a member whom another transaction holds.
 */
export function settlePunches(
  { db, clock }: Services,
  batch: Punch[],
): Promise<(PunchOutcome | undefined)[]> {
  const since = Math.min(
    ...batch.map((punch) => Math.max(punch.happenedAt, punch.arrivedAt - MAX_PUNCH_AGE)),
  );
  return inTransaction(db, (tx) =>
    withTimecards(tx, batch, { now: clock(), since, skipBusy: true }, (cards) =>
      settle(tx, batch, cards),
    ),
  );
}

async function settle(
  tx: Transaction,
  batch: Punch[],
  cards: Timecard[],
): Promise<(PunchOutcome | undefined)[]> {
  const companyIds = batch.map((punch) => punch.companyId);
  const [repeats, allZones] = await Promise.all([
    readPunches(tx, { companyIds, ids: batch.flatMap((punch) => punch.id ?? []) }),
    batch.some((punch) => punch.kind === 'start') ? zonesInUse(tx, companyIds) : [],
  ]);
  const known = new Map(repeats.map((row) => [keyOf(row), row.outcome]));

  const outcomes: (PunchOutcome | undefined)[] = [];
  const newRows: (typeof punches.$inferInsert)[] = [];
  for (const punch of batch) {
    const card = cards.find(({ member }) => member.memberId === punch.memberId);
    let outcome = known.get(keyOf(punch));
    if (!outcome && card?.member.status === 'active') {
      const zones = allZones.filter((zone) => zone.companyId === punch.companyId);
      outcome = await judgePunch({ tx, punch, card, zones });
      if (punch.id) {
        known.set(keyOf(punch), outcome);
        newRows.push({
          companyId: punch.companyId,
          memberId: punch.memberId,
          id: punch.id,
          arrivedAt: punch.arrivedAt,
          outcome,
        });
      }
    }
    outcomes.push(outcome ?? (card && { refusal: 'forbidden' }));
  }

  await insertAll(tx, punches, newRows);
  return outcomes;
}
