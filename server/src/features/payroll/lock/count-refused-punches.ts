import type { Instant, Span } from '@attendance/domain/calendar';
import { fixForPunch } from '@attendance/domain/corrections';
import { MAX_OPEN_SHIFT } from '@attendance/domain/shifts';
import { and, between } from 'drizzle-orm';
import { inList, matching, members, punches, type CompanyRow, type Queryable } from '#db';
import { gatherEvidence } from '../../clock/corrections';
import { isOpenRefusal, loosePunch } from '../../clock/punches';
import { lockedUntilFor } from '../../clock/shifts';

/** The undecided ones that may stand for unlocked hours in the span, the end of its last night too. */
export async function countRefusedPunches(
  db: Queryable,
  company: CompanyRow,
  { startAt, endAt }: Span,
  now: Instant,
  memberIds?: readonly string[],
): Promise<number> {
  const rows = await db
    .select({
      memberId: punches.memberId,
      at: punches.happenedAt,
      kind: punches.kind,
      lockedUntil: members.lockedUntil,
    })
    .from(punches, { forceIndex: 'by_review' })
    .innerJoin(members, matching(members, { companyId: company.id, id: punches.memberId }))
    .where(
      and(
        isOpenRefusal(company.id),
        memberIds && inList(punches.memberId, memberIds),
        between(punches.happenedAt, startAt, endAt + MAX_OPEN_SHIFT),
      ),
    );
  const unlocked = rows.filter((row) => row.at >= lockedUntilFor(company, row));
  const during = unlocked.filter(({ at }) => at < endAt);
  const later = unlocked.filter(({ at }) => at >= endAt);
  if (later.length === 0 || endAt <= lockedUntilFor(company, { lockedUntil: null }))
    return during.length;

  const evidenceFor = await gatherEvidence(db, company, later, now);
  const reachingBack = later.filter(
    (row) =>
      (fixForPunch(loosePunch(row.kind, row.at), evidenceFor(row))?.startAt ?? endAt) < endAt,
  );
  return during.length + reachingBack.length;
}
