import { addDays, datedIn, type DateRange } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import { identicalBlocks, type DayException, type Schedules } from '@attendance/domain/schedules';
import { between } from 'drizzle-orm';
import {
  inList,
  matching,
  members,
  prepared,
  rotaDrafts,
  type CompanyRow,
  type Queryable,
  type Slots,
} from '#db';
import { spellColumns, spellsOf } from '../../company/memberships';
import { loadSchedules } from './load-schedules';

export interface Rota {
  published: Schedules;
  /** As they would be once every draft was published. */
  drafted: Schedules;
  /** Those in the range that would change something. */
  drafts: DayException[];
}

const readRows = prepared(
  (db, { companyId, memberIds, from, to }: Slots<'companyId' | keyof DateRange, 'memberIds'>) => {
    const { memberId, date, blocks } = rotaDrafts;
    return db
      .select({
        day: { memberId, date, blocks },
        member: { status: members.status, ...spellColumns },
      })
      .from(rotaDrafts, { forceIndex: memberIds ? 'PRIMARY' : 'by_date' })
      .innerJoin(members, matching(members, { companyId, id: memberId }))
      .where(
        matching(
          rotaDrafts,
          { companyId },
          memberIds && inList(memberId, memberIds),
          between(date, from, to),
        ),
      );
  },
);

/** Without those that can no longer be published: the day is locked, or its person has left. */
export async function readDraftRows(
  db: Queryable,
  { id: companyId, lockedThrough }: CompanyRow,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): Promise<DayException[]> {
  const rows = await readRows(db, { companyId, memberIds, from, to });
  return rows.flatMap(({ day, member }) => {
    const isEmployed = member.status === 'active' && isInSpells(spellsOf(member), day.date);
    return isEmployed && day.date > (lockedThrough ?? '') ? day : [];
  });
}

/** A pattern that has changed since may have made a draft the same as what is published. */
export function withDrafts(published: Schedules, rows: readonly DayException[]): Rota {
  const drafted = rows.length > 0 ? published.withDays(rows) : published;
  const drafts = rows.filter(
    ({ memberId, date }) =>
      !identicalBlocks(published.blocksOf(memberId)(date), drafted.blocksOf(memberId)(date)),
  );
  return { published, drafted, drafts };
}

/** As with `loadSchedules`, the schedules are also right for one day on either side. */
export async function loadRota(
  db: Queryable,
  company: CompanyRow,
  { from, to }: DateRange,
  memberIds?: readonly string[],
): Promise<Rota> {
  const [published, rows] = await Promise.all([
    loadSchedules(db, company.id, { from, to }, memberIds),
    readDraftRows(db, company, { from: addDays(from, -1), to: addDays(to, 1) }, memberIds),
  ]);
  const rota = withDrafts(published, rows);
  return { ...rota, drafts: datedIn({ from, to }, rota.drafts) };
}
