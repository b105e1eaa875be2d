import { filterByText } from '@attendance/domain/typed';
import { paced } from '../../../pacing/paced';

const SEARCHED_AT_ONCE = 200;

/** `filterByText` for a list as long as a company's. */
export async function readMatching<Person>(
  people: readonly Person[],
  search: string | undefined,
  textOf: (person: Person) => string,
): Promise<readonly Person[]> {
  if (!search) return people;
  const starts = Array.from(
    { length: Math.ceil(people.length / SEARCHED_AT_ONCE) },
    (_, index) => index * SEARCHED_AT_ONCE,
  );
  const found: Person[] = [];
  for await (const start of paced(starts))
    found.push(...filterByText(people.slice(start, start + SEARCHED_AT_ONCE), search, textOf));
  return found;
}
