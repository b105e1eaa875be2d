import { FORMER_EMPLOYEE, rangeOf, type Language, type Period } from '@attendance/contract';
import type { DateRange, LocalDate, WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import { readCompany, users, type CompanyRow } from '#db';
import type { MemberCaller } from '../../../callers';
import { groupByMember } from '../../../lib/group-by';
import { found } from '../../../refusal';
import { readNoShows } from '../../clock/attendance';
import type { Services } from '../../../services';
import { zoneNamesOf } from '../../company/zones';
import { lockOfPeriod, readAdjustments } from '../figures';
import { en, type ExportStrings } from './strings/en';
import { tr } from './strings/tr';

const STRINGS: Record<Language, ExportStrings> = { en, tr };

/** What a file for people to read is about, and the language that it speaks. */
export interface ExportContext {
  /** For a locked period, it and its zones have the names that they were locked with. */
  company: CompanyRow;
  zoneNames: ReadonlyMap<string | null, string>;
  /** Those of the period's adjustments, by id. */
  reasons: ReadonlyMap<string, string | null>;
  range: DateRange;
  /** Left out for the whole company. */
  among?: readonly string[];
  wallClock: WallClock;
  language: Language;
  strings: ExportStrings;
  nameOf(member: { displayName: string }): string;
  isNoShow(member: { id: string }, day: { date: LocalDate }): boolean;
}

export async function exportContextFor(
  services: Services,
  caller: MemberCaller,
  query: Period & { language?: Language },
  memberIds = caller.reach.memberIds,
): Promise<ExportContext> {
  const company = await readCompany(services.db, caller.companyId);
  const account = found(await services.db.select().from(users).where(eq(users.id, caller.userId)));
  const language = query.language ?? account.language;
  const strings = STRINGS[language];
  const range = rangeOf(query);
  const noShows = groupByMember(
    await readNoShows(services.db, company, range, services.clock(), memberIds),
  );
  const lock = await lockOfPeriod(services.db, company, range);
  const adjustments = await readAdjustments(services.db, {
    ...range,
    companyId: company.id,
    memberIds: caller.reach.memberIds,
  });
  return {
    company: {
      ...company,
      name: [lock?.companyName ?? company.name, caller.reach.teamName].filter(Boolean).join(' · '),
    },
    among: caller.reach.memberIds,
    reasons: new Map(adjustments.map(({ id, reason }) => [id, reason])),
    zoneNames: lock?.zoneNames
      ? new Map(Object.entries(lock.zoneNames))
      : await zoneNamesOf(services.db, company.id),
    range,
    wallClock: wallClockOf(company.timeZone),
    language,
    strings,
    isNoShow: ({ id }, day) => noShows.get(id)?.some(({ date }) => date === day.date) ?? false,
    nameOf: ({ displayName }) =>
      displayName === FORMER_EMPLOYEE ? strings.formerEmployee : displayName,
  };
}
