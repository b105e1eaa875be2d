import { sortInTurns } from '../../../pacing/in-turns';

const alphabet = new Intl.Collator('en', { numeric: true });

/** The order of people in the team list and in every report, a locked one included. */
export function sortByName<Person extends { id: string; displayName: string }>(
  people: readonly Person[],
): Promise<Person[]> {
  return sortInTurns(
    people,
    (a, b) => alphabet.compare(a.displayName, b.displayName) || (a.id < b.id ? -1 : 1),
  );
}
