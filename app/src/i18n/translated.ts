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

/** For English. A Turkish noun stays singular after a number. */
export function plural(count: number, one: string, many: string): string {
  return `${count} ${count === 1 ? one : many}`;
}
