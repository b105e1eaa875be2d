import { FORMER_EMPLOYEE, rangeOf, type Language, type Period } from '@attendance/contract';
import type { DateRange, WallClock } from '@attendance/domain/calendar';
import { wallClockOf } from '@attendance/domain/time-zones';
import { eq } from 'drizzle-orm';
import type { MemberCaller } from '../../callers';
import { users, type CompanyRow, type Queryable } from '../../db';
import { found } from '../../refusal';
import type { Services } from '../../services';
import { readCompanyUpToDate } from '../shifts';
import { en, type Words } from './words/en';
import { tr } from './words/tr';

const WORDS: Record<Language, Words> = { en, tr };

/** What a file for people to read is about, and the language that it speaks. */
export interface Edition {
  company: CompanyRow;
  range: DateRange;
  wallClock: WallClock;
  language: Language;
  words: Words;
  nameOf(member: { displayName: string }): string;
}

export async function editionFor(
  services: Services,
  caller: MemberCaller,
  query: Period & { language?: Language },
): Promise<Edition> {
  const company = await readCompanyUpToDate(services, caller.companyId);
  const language = query.language ?? (await languageOf(services.db, caller.userId));
  const words = WORDS[language];
  return {
    company,
    range: rangeOf(query),
    wallClock: wallClockOf(company.timeZone),
    language,
    words,
    nameOf: ({ displayName }) =>
      displayName === FORMER_EMPLOYEE ? words.formerEmployee : displayName,
  };
}

async function languageOf(db: Queryable, userId: string): Promise<Language> {
  return found(
    await db.select({ language: users.language }).from(users).where(eq(users.id, userId)),
  ).language;
}
