import { addDays, type DateRange } from '@attendance/domain/calendar';
import { isInSpells } from '@attendance/domain/pay';
import {
  earliestFirst,
  withHolidayWork,
  type Block,
  type DayException,
} from '@attendance/domain/schedules';
import {
  inList,
  insertAll,
  matching,
  members,
  termRevisions,
  type CompanyRow,
  type Queryable,
  type Transaction,
} from '#db';
import { invalidInput, Refusal } from '../../../refusal';
import { spellColumns, spellsOf } from '../../company/memberships';
import { assertUnlocked } from '../../company/profile';
import { daySubject, readTermRevisions } from '../../terms/dated-terms';
import { loadHolidays } from '../../terms/holidays';
import { assertPlaces } from './assert-places';
import type { MemberDay } from './day-rows';
import { loadRota, type Rota } from './load-rota';

interface SeenDay extends MemberDay {
  revision?: number;
}

export interface DayChange extends SeenDay {
  /** Null is the usual hours. Left out, it is what is published. */
  blocks?: readonly Block[] | null;
}

interface PreparedDays {
  rota: Rota;
  range: DateRange;
  people: { id: string; userId: string | null }[];
  /** As they are stored, in the order given. */
  days: DayException[];
  revise: (days: readonly MemberDay[]) => Promise<void>;
}

export function scopeOfDays(days: readonly MemberDay[]): { range: DateRange; memberIds: string[] } {
  const dates = [...new Set(days.map(({ date }) => date))].sort();
  return {
    range: { from: dates[0] ?? '', to: dates.at(-1) ?? '' },
    memberIds: [...new Set(days.map(({ memberId }) => memberId))],
  };
}

/** Refuses days that someone else has changed since. It gives the revision of each. */
export async function assertDaysSeen(
  db: Queryable,
  companyId: string,
  days: readonly SeenDay[],
): Promise<(day: MemberDay) => number> {
  const subjects = days.map(({ date }) => daySubject(date));
  const read = await readTermRevisions(db, companyId, subjects, scopeOfDays(days).memberIds);
  const revisionOf = ({ memberId, date }: MemberDay): number => read(daySubject(date), memberId);
  const errors = days.flatMap((day, index) =>
    day.revision === undefined || day.revision === revisionOf(day)
      ? []
      : { field: `days.${index}`, message: `Its revision is now ${revisionOf(day)}` },
  );
  if (errors.length > 0) throw new Refusal('changed_meanwhile', { errors });
  return revisionOf;
}

/** The checks that drafting and publishing share. Call it with the company locked, and some days. */
export async function prepareDays(
  tx: Transaction,
  company: CompanyRow,
  changes: readonly DayChange[],
): Promise<PreparedDays> {
  const companyId = company.id;
  const { range, memberIds } = scopeOfDays(changes);
  const people = await tx
    .select({ id: members.id, userId: members.userId, status: members.status, ...spellColumns })
    .from(members)
    .where(matching(members, { companyId }, inList(members.id, memberIds)));
  if (people.length < memberIds.length) throw new Refusal('not_found');
  assertUnlocked(company, range.from);
  const revisionOf = await assertDaysSeen(tx, companyId, changes);
  await assertPlaces(
    tx,
    companyId,
    changes.flatMap(({ blocks }) => blocks ?? []),
  );

  const spellsById = new Map(
    people.map((person) => [person.id, person.status === 'active' ? spellsOf(person) : []]),
  );
  const errors = changes.flatMap(({ memberId, date, blocks }, index) =>
    blocks?.length && !isInSpells(spellsById.get(memberId) ?? [], date)
      ? {
          field: `days.${index}.blocks`,
          reason: 'not_employed',
          message: `They are not employed on ${date}`,
        }
      : [],
  );
  if (errors.length > 0) throw invalidInput(...errors);

  const rota = await loadRota(tx, company, range, memberIds);
  const holidays = await loadHolidays(tx, companyId, { ...range, to: addDays(range.to, 1) });
  const days = changes.map(({ memberId, date, blocks }): DayException => {
    const published = rota.published.blocksOf(memberId)(date);
    if (!blocks) return { memberId, date, blocks: blocks === null ? null : [...published] };
    const known = [...published, ...rota.drafted.blocksOf(memberId)(date)];
    return {
      memberId,
      date,
      blocks: withHolidayWork(earliestFirst(blocks), date, holidays, known),
    };
  });

  function revise(revised: readonly MemberDay[]): Promise<void> {
    const rows = revised.map((day) => ({
      companyId,
      subject: daySubject(day.date),
      ownerId: day.memberId,
      revision: revisionOf(day) + 1,
    }));
    return insertAll(tx, termRevisions, rows, [termRevisions.revision]);
  }
  return { rota, range, people, days, revise };
}
