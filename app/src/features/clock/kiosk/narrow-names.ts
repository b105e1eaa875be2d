import type { KioskPerson, Language } from '@attendance/contract';
import { ALPHABET } from '@attendance/domain/typed';

/** As many as a small tablet shows without scrolling. */
const NAMES_IN_VIEW = 6;

export interface NameQuestion {
  part: 'initial' | 'firstName';
  keys: string[];
}

interface Narrowed {
  matches: readonly KioskPerson[];
  /** Null once it is time to list the matches. */
  question: NameQuestion | null;
}

/** As in "Kaya, Ayşe". */
const SURNAME_FIRST = /^\S+, /;

const PARTS = [
  ['initial', /^./u],
  ['firstName', /^[^\s,]*/],
] as const;

/** Who is left after the keys pressed so far. A question with one answer is never asked. */
export function narrowNames(
  people: readonly KioskPerson[],
  pressed: readonly string[],
  language: Language,
): Narrowed {
  const answers = [...pressed];
  let matches = people;
  for (const [part, pattern] of PARTS) {
    if (matches.length <= NAMES_IN_VIEW) break;
    const keyOf = ({ displayName }: KioskPerson): string =>
      pattern.exec(displayName.replace(SURNAME_FIRST, ''))?.[0].toLocaleUpperCase(language) ?? '';
    const keys = [...new Set(matches.map(keyOf))].sort((a, b) => a.localeCompare(b, ALPHABET));
    if (keys.length === 1) continue;
    const answer = answers.shift();
    if (answer === undefined) return { matches, question: { part, keys } };
    matches = matches.filter((person) => keyOf(person) === answer);
  }
  return { matches, question: null };
}
