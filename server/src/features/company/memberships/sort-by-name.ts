import { byName, type NamedPerson } from '@attendance/domain/typed';
import { paced, sortPaced } from '../../../pacing/paced';

export async function sortByName<Person extends NamedPerson>(
  people: Person[],
  alphabet?: string,
): Promise<Person[]> {
  return people.length > 1 ? sortPaced(people, byName(alphabet)) : people;
}

/** The start of that order. Most of a long list is passed over with one comparison. */
export async function firstByName<Person extends NamedPerson>(
  people: Iterable<Person>,
  limit: number,
  after?: NamedPerson,
): Promise<Person[]> {
  const order = byName();
  let kept: Person[] = [];
  let last: Person | undefined;
  for await (const person of paced(people)) {
    if (last && order(person, last) > 0) continue;
    if (after && (person.id === after.id || order(person, after) < 0)) continue;
    if (kept.push(person) < 2 * limit) continue;
    kept = (await sortPaced(kept, order)).slice(0, limit);
    last = kept.at(-1);
  }
  return (await sortPaced(kept, order)).slice(0, limit);
}
