import type { TableSection } from '#ui';

/**
 * People under their teams' names, wherever anyone has a team.
 *
 * @param isCut They are only a page, whose counts would not be the teams'.
 */
export function sectionsByTeam<Person extends { teamId?: string | null }>(
  people: readonly Person[],
  teams: readonly { id: string; name: string }[] | undefined,
  noTeam: string,
  decimal: (count: number) => string,
  isCut = false,
): TableSection<Person>[] {
  const byTeam = new Map(teams?.map(({ id, name }) => [id, { name, items: [] as Person[] }]));
  const others = { name: noTeam, items: [] as Person[] };
  for (const person of people) (byTeam.get(person.teamId ?? '') ?? others).items.push(person);
  const hasTeams = others.items.length < people.length;
  return [...byTeam.set('others', others)]
    .filter(([, { items }]) => items.length > 0)
    .map(([key, { name, items }]) => ({
      key,
      items,
      title: hasTeams ? name + (isCut ? '' : ` · ${decimal(items.length)}`) : undefined,
    }));
}
