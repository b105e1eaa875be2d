import type { KioskPerson, Language } from '@attendance/contract';

/** In the language's own alphabet, which the kiosk's letter keys follow too. */
export function sortByName<Person extends KioskPerson>(
  people: readonly Person[],
  language: Language,
): Person[] {
  const alphabet = new Intl.Collator(language, { numeric: true });
  return [...people].sort((a, b) => alphabet.compare(a.displayName, b.displayName));
}
