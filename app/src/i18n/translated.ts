import type { Language } from '@attendance/contract';

export type Translated<Strings> = Record<Language, Strings>;

/**
 * Texts in each language. One with a value in it is a function, so the type checker finds a
 * missing translation and a missing value alike.
 */
export function translated<Strings>(
  table: { en: Strings } & Translated<NoInfer<Strings>>,
): Translated<Strings> {
  return table;
}

/**
 * Any number that is handed to a text is written with the reader's thousands and decimal marks, so that
 * no text can forget them. A year or a row's number therefore goes in as a string.
 */
export function createStringsReader(
  language: Language,
  write: (count: number) => string,
): <Strings>(table: Translated<Strings>) => Strings {
  const read = new WeakMap<object, unknown>();

  /** It adds and orders as its number, but is never `===` to it, so 0 and 1 must stay as they are. */
  const marked = (value: unknown): unknown =>
    typeof value === 'number' && (value >= 1000 || value % 1 > 0)
      ? { valueOf: () => value, toString: () => write(value) }
      : value;

  function withMarks(part: unknown): unknown {
    if (typeof part === 'function') return (...values: unknown[]) => part(...values.map(marked));
    if (typeof part !== 'object' || part === null) return part;
    if (Array.isArray(part)) return part.map(withMarks);
    return Object.fromEntries(Object.entries(part).map(([key, each]) => [key, withMarks(each)]));
  }

  return <Strings>(table: Translated<Strings>) => {
    if (!read.has(table)) read.set(table, withMarks(table[language]));
    return read.get(table) as Strings;
  };
}

/** For English. A Turkish noun stays singular after a number. */
export function plural(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
