import { MAX_TEAMS } from '@attendance/contract';
import type { Instant } from '@attendance/domain/calendar';
import { foldText } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import { insertAll, newId, teams, type Queryable, type TeamRow, type Transaction } from '#db';
import { Refusal } from '../../../refusal';
import { watch } from '../../identity/writes';

export function readTeams(db: Queryable, companyId: string): Promise<TeamRow[]> {
  return db.select().from(teams).where(eq(teams.companyId, companyId));
}

export async function hasTeams(db: Queryable, companyId: string): Promise<boolean> {
  return (await readTeams(db, companyId)).length > 0;
}

const keyOf = (name: string): string => foldText(name.normalize('NFKC')).replace(/\.$/, '');

/** Gives each team in a list one spelling: the company's own, or else the first. */
export class TeamNames {
  readonly added: string[] = [];
  private readonly spellings: Map<string, string>;

  constructor(private readonly stored: readonly TeamRow[]) {
    this.spellings = new Map(stored.map(({ name }) => [keyOf(name), name]));
  }

  ofId(teamId: string | null): string | null {
    return this.stored.find(({ id }) => id === teamId)?.name ?? null;
  }

  ofListed(name: string | null): string | null {
    if (!name || this.stored.some((team) => team.name === name)) return name;
    const known = this.spellings.get(keyOf(name));
    if (known) return known;
    if (this.spellings.size >= MAX_TEAMS) throw new Refusal('too_many_teams');
    this.spellings.set(keyOf(name), name);
    this.added.push(name);
    return name;
  }
}

/** Makes the teams that are named, and gives the id of every team by its name. Lock the company first. */
export async function addTeams(
  tx: Transaction,
  companyId: string,
  names: readonly string[],
  now: Instant,
): Promise<Map<string | null, string>> {
  await watch(tx, 'team', teams, eq(teams.companyId, companyId));
  await insertAll(
    tx,
    teams,
    names.map((name) => ({ companyId, id: newId(now), name })),
  );
  return new Map((await readTeams(tx, companyId)).map(({ id, name }) => [name, id]));
}
