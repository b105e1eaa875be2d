import { scopeOf } from '@attendance/contract';
import { and, desc, eq, gt, inArray, isNull, lt, ne, notInArray, or, type SQL } from 'drizzle-orm';
import { alerts, inList, matching, members, prepared, type Queryable, type Slots } from '#db';
import type { MemberCaller } from '../../../callers';
import { supervisedTeams } from '../../company/teams';
import { OWN_CHANGES, OWN_DOINGS } from './audiences';

type PageSlots = Slots<'companyId' | 'memberId' | 'limit', 'before' | 'after'>;

function newest(
  db: Queryable,
  forceIndex: string,
  { companyId, before, after, limit }: PageSlots,
  ...which: (SQL | undefined)[]
) {
  return db
    .select({ id: alerts.id })
    .from(alerts, { forceIndex })
    .where(
      and(
        eq(alerts.companyId, companyId),
        ...which,
        before && lt(alerts.id, before),
        after && gt(alerts.id, after),
      ),
    )
    .orderBy(desc(alerts.id))
    .limit(limit);
}

const isAboutOthers = eq(alerts.forManagers, true);

const isNewsTo = ({ memberId }: PageSlots): SQL | undefined =>
  or(ne(alerts.memberId, memberId), notInArray(alerts.kind, [...OWN_CHANGES]));

const readOwn = prepared((db, slots: PageSlots) =>
  newest(
    db,
    'by_member',
    slots,
    eq(alerts.memberId, slots.memberId),
    notInArray(alerts.kind, [...OWN_DOINGS]),
  ),
);
const readEveryones = prepared((db, slots: PageSlots) =>
  newest(db, 'for_managers', slots, isAboutOthers, isNewsTo(slots)),
);
const readUnsupervised = prepared((db, slots: PageSlots) =>
  newest(db, 'by_team', slots, isAboutOthers, isNewsTo(slots), isNull(alerts.teamId)),
);

/** Without those about someone who has since left the reader's teams. */
const readTeams = prepared((db, slots: PageSlots & Slots<'teamId' | 'teamIds'>) => {
  const inTeams = db
    .select({ id: members.id })
    .from(members)
    .where(
      matching(members, { companyId: slots.companyId }, inList(members.teamId, slots.teamIds)),
    );
  return newest(
    db,
    'by_team',
    slots,
    isAboutOthers,
    eq(alerts.teamId, slots.teamId),
    inArray(alerts.memberId, inTeams),
  );
});

/** Oldest first. Each source is a short read of one index. Joined by OR, they would scan the company's history. */
export async function newestAlertIds(
  db: Queryable,
  { companyId, memberId, role, followsAllTeams }: MemberCaller & { followsAllTeams: boolean },
  within: { before?: string; after?: string; limit: number },
): Promise<string[]> {
  const stretch = { companyId, memberId, ...within };
  const scope = scopeOf(role, 'shifts.review');
  const teamIds =
    (scope === 'teams' && (await supervisedTeams(db, [companyId])).get(memberId)) || [];
  const sources = await Promise.all([
    readOwn(db, stretch),
    scope === 'company' ? (followsAllTeams ? readEveryones : readUnsupervised)(db, stretch) : [],
    ...teamIds.map((teamId) => readTeams(db, { ...stretch, teamId, teamIds })),
  ]);
  return [...new Set(sources.flat().map(({ id }) => id))].sort().slice(-within.limit);
}
