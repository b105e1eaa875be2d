import { byName, type NamedPerson } from '@attendance/domain/typed';
import { sortPaced } from '../../../pacing/paced';

export async function sortByName<Person extends NamedPerson>(
  people: Person[],
  alphabet?: string,
): Promise<Person[]> {
  return people.length > 1 ? sortPaced(people, byName(alphabet)) : people;
}
