import type { KioskPerson, Language } from '@attendance/contract';

export function sortByName<Person extends KioskPerson>(
  people: readonly Person[],
  language: Language,
): Person[] {
  const alphabet = new Intl.Collator(language, { numeric: true });
  return [...people].sort((a, b) => alphabet.compare(a.displayName, b.displayName));
}
