import { MAX_PUNCH_AGE } from '@attendance/domain/shifts';
import { and, eq, inArray } from 'drizzle-orm';
import { inTransaction, punches, users, type PunchOutcome, type Transaction } from '../../db';
import type { Services } from '../../services';
import { withTimecards, type Timecard } from '../shifts';
import { zonesInUse } from '../zones';
import { judgePunch } from './judge-punch';
import type { Punch } from './punch';

const keyOf = ({ memberId, id }: Pick<Punch, 'memberId' | 'id'>): string => `${memberId}:${id}`;

/**
 * Judges punches in order and stores each outcome with its effect, in one transaction. There is
 * no outcome for a member who was skipped or is no longer active.
 */
export function settlePunches(
  { db, clock }: Services,
  batch: Punch[],
  { skipBusy }: { skipBusy: boolean },
): Promise<(PunchOutcome | undefined)[]> {
  const since = Math.min(
    ...batch.map((punch) => Math.max(punch.happenedAt, punch.arrivedAt - MAX_PUNCH_AGE)),
  );
  return inTransaction(db, (tx) =>
    withTimecards(tx, batch, { now: clock(), since, skipBusy }, (cards) =>
      settle(tx, batch, cards),
    ),
  );
}

async function settle(
  tx: Transaction,
  batch: Punch[],
  cards: Timecard[],
): Promise<(PunchOutcome | undefined)[]> {
  const companyIds = [...new Set(batch.map((punch) => punch.companyId))];
  const known = await readKnownOutcomes(tx, companyIds, batch);
  const consenting = await readConsentingUsers(tx, cards);
  const allZones = batch.some((punch) => punch.kind === 'start')
    ? await zonesInUse(tx, companyIds)
    : [];

  const outcomes: (PunchOutcome | undefined)[] = [];
  const newRows: (typeof punches.$inferInsert)[] = [];
  for (const punch of batch) {
    const card = cards.find(({ member }) => member.memberId === punch.memberId);
    let outcome = known.get(keyOf(punch));
    if (!outcome && card?.member.status === 'active') {
      const zones = allZones.filter((zone) => zone.companyId === punch.companyId);
      outcome = await judgePunch({
        tx,
        punch,
        card,
        zones,
        locationConsent: consenting.has(card.member.userId),
      });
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
    outcomes.push(outcome);
  }

  if (newRows.length > 0) await tx.insert(punches).values(newRows);
  return outcomes;
}

async function readKnownOutcomes(
  tx: Transaction,
  companyIds: string[],
  batch: Punch[],
): Promise<Map<string, PunchOutcome>> {
  const ids = batch.flatMap((punch) => punch.id ?? []);
  const rows = await tx
    .select()
    .from(punches)
    .where(and(inArray(punches.companyId, companyIds), inArray(punches.id, ids)));
  return new Map(rows.map((row) => [keyOf(row), row.outcome]));
}

async function readConsentingUsers(
  tx: Transaction,
  cards: Timecard[],
): Promise<Set<string | null>> {
  const userIds = cards.flatMap(({ member }) => member.userId ?? []);
  const rows = await tx
    .select({ id: users.id })
    .from(users)
    .where(and(inArray(users.id, userIds), eq(users.locationConsent, true)));
  return new Set(rows.map(({ id }) => id));
}
