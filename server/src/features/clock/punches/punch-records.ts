import { DAY } from '@attendance/domain/calendar';
import type { Punch, PunchRefusal } from '@attendance/domain/punches';
import { sql } from 'drizzle-orm';
import {
  matching,
  newId,
  prepared,
  punches,
  shiftHistory,
  shifts,
  type NewPunchRow,
  type Queryable,
  type ShiftRow,
  type Slots,
} from '#db';
import type { MemberKey } from '../../../callers';

export type ReceivedPunch = Punch &
  MemberKey & { clientId?: string; qrPayload?: string; displayId?: string };

export type PunchOutcome = { shift: ShiftRow } | { refusal: PunchRefusal | 'forbidden' };

/** Any longer, and the phone's clock was changed while the punch waited. */
const LONGEST_BELIEVABLE_WAIT = 365 * DAY;

/** It names each field, so that no position or code can reach the table. */
export function toPunchRow(
  punch: ReceivedPunch,
  verdict: NewPunchRow['verdict'],
  shift?: ShiftRow,
): NewPunchRow {
  const { companyId, memberId, clientId, kind, method, displayId, arrivedAt, happenedAt } = punch;
  return {
    companyId,
    memberId,
    id: newId(arrivedAt),
    clientId,
    kind,
    method,
    displayId,
    arrivedAt,
    happenedAt: arrivedAt - happenedAt > LONGEST_BELIEVABLE_WAIT ? arrivedAt : happenedAt,
    verdict,
    shiftId: shift?.id,
    shiftRevision: shift?.revision,
  };
}

const readRows = prepared((db, { keys }: Slots<'keys'>) => {
  const { companyId, memberId, clientId, verdict, shiftId, shiftRevision } = punches;
  return db
    .select({ memberId, clientId, verdict, zoneId: shifts.zoneId, entry: shiftHistory })
    .from(punches, { forceIndex: 'once' })
    .leftJoin(shifts, matching(shifts, { companyId, id: shiftId }))
    .leftJoin(
      shiftHistory,
      matching(shiftHistory, { companyId, memberId, shiftId, revision: shiftRevision }),
    )
    .where(sql`(${companyId}, ${clientId}) in (${keys})`);
});

export const punchKey = ({
  memberId,
  clientId,
}: Pick<NewPunchRow, 'memberId' | 'clientId'>): string => `${memberId}:${clientId}`;

/** By `punchKey`, what became of those that came before: a refusal, or the shift as each left it. */
export async function readFirstOutcomes(
  db: Queryable,
  sought: readonly (MemberKey & { clientId?: string })[],
): Promise<Map<string, PunchOutcome>> {
  const keys = sought.flatMap(({ companyId, clientId }) =>
    clientId ? [[companyId, clientId]] : [],
  );
  const rows = keys.length > 0 ? await readRows(db, { keys }) : [];
  return new Map(
    rows.map(({ entry, zoneId, verdict, ...punch }) => {
      const shift = entry && {
        ...entry,
        id: entry.shiftId,
        zoneId,
        voided: false,
        needsReview: verdict === 'flagged',
      };
      return [punchKey(punch), shift ? { shift } : { refusal: verdict as PunchRefusal }];
    }),
  );
}

export async function outcomeOfPunch(
  db: Queryable,
  member: MemberKey,
  clientId: string,
): Promise<PunchOutcome | undefined> {
  const punch = { ...member, clientId };
  return (await readFirstOutcomes(db, [punch])).get(punchKey(punch));
}
