import { foldText } from '@attendance/domain/typed';
import type { MemberDetails } from '../../members';
import type { ListedPerson } from '../reading/read-person';
import type { StaffList } from '../reading/read-staff-list';
import { addressesOf, inAnyCase, isSamePayrollId } from './spellings';

export type Matches = Map<ListedPerson, MemberDetails>;

/** Past this many pairs of namesakes, a name is not worth matching by. */
const MAX_NAMESAKE_PAIRS = 10_000;

/** Which member each row is about: by payroll id, else by address, else by a name that leaves no doubt. */
export async function matchPeople(
  list: StaffList,
  everyone: AsyncIterable<MemberDetails>,
): Promise<Matches> {
  const matches = await matchByIdOrAddress(list, everyone);
  const inDoubt = new Set<ListedPerson>();
  // "Ayse" is taken for "Ayşe" only once those who are spelled alike have found each other.
  for (const spelling of [inAnyCase, foldText]) {
    const taken = new Set(matches.values());
    const free = await groupByName(
      everyone,
      spelling,
      (member) => !taken.has(member) && !member.isErased,
    );
    const unmatched = await groupByName(
      list.people,
      spelling,
      (person) => person.displayName !== '' && !matches.has(person),
    );
    for await (const { displayName } of unmatched.size > 0 ? list.people : []) {
      const name = spelling(displayName);
      for (const person of matchNamesakes(unmatched.get(name) ?? [], free.get(name) ?? [], matches))
        inDoubt.add(person);
      unmatched.delete(name);
    }
  }
  for (const { row } of inDoubt) list.problems.add(row, 'displayName', 'ambiguous_name');
  return matches;
}

async function matchByIdOrAddress(
  { people, problems }: StaffList,
  everyone: AsyncIterable<MemberDetails>,
): Promise<Matches> {
  const holders = {
    payrollId: new Map<string, MemberDetails>(),
    email: new Map<string, MemberDetails>(),
  };
  for await (const member of everyone) {
    if (member.payrollId) holders.payrollId.set(member.payrollId, member);
    for (const email of addressesOf(member)) holders.email.set(email, member);
  }

  const matches: Matches = new Map();
  const taken = new Set<MemberDetails | undefined>();
  for (const key of ['payrollId', 'email'] as const) {
    const seen = new Set<string>();
    for await (const person of people) {
      const value = person[key];
      if (!value) continue;
      const [holder, known] = [holders[key].get(value), matches.get(person)];
      if (seen.has(value) || (!known && taken.has(holder)))
        problems.add(person.row, key, 'listed_twice');
      else if (holder && known && holder !== known) problems.add(person.row, key, 'taken');
      else if (holder) {
        matches.set(person, holder);
        taken.add(holder);
      }
      seen.add(value);
    }
  }
  return matches;
}

/** Pairs the rows and members of one name that can only be each other, and returns the rows in doubt. */
function matchNamesakes(
  people: ListedPerson[],
  members: MemberDetails[],
  matches: Matches,
): ListedPerson[] {
  if (people.length * members.length > MAX_NAMESAKE_PAIRS) return people;
  // Added as they are, the next import could not tell them apart.
  const bare = people.filter(({ payrollId, email }) => !payrollId && !email);
  if (new Set(bare.map(({ displayName }) => inAnyCase(displayName))).size < bare.length)
    return bare;

  return people.filter((person) => {
    const possible = members.filter((member) => couldBe(person, member));
    const active = possible.filter(({ status }) => status === 'active');
    const [member, another] = active.length > 0 ? active : possible;
    if (!member) return false;
    if (another || people.some((rival) => rival !== person && couldBe(rival, member))) return true;
    matches.set(person, member);
    return false;
  });
}

function couldBe({ payrollId, email }: ListedPerson, member: MemberDetails): boolean {
  const addresses = addressesOf(member);
  return (
    (!payrollId || !member.payrollId || isSamePayrollId(payrollId, member.payrollId)) &&
    (!email || addresses.length === 0 || addresses.includes(email))
  );
}

async function groupByName<Named extends { displayName: string }>(
  everyone: AsyncIterable<Named>,
  spelling: (name: string) => string,
  isWanted: (named: Named) => boolean,
): Promise<Map<string, Named[]>> {
  const groups = new Map<string, Named[]>();
  for await (const named of everyone) {
    if (!isWanted(named)) continue;
    const name = spelling(named.displayName);
    if (!groups.get(name)?.push(named)) groups.set(name, [named]);
  }
  return groups;
}
