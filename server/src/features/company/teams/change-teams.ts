import { MAX_TEAMS } from '@attendance/contract';
import { foldText } from '@attendance/domain/typed';
import { eq } from 'drizzle-orm';
import {
  inList,
  lockCompany,
  matching,
  members,
  newId,
  openShifts,
  teams,
  teamSupervisors,
  type TeamRow,
  type Transaction,
} from '#db';
import type { UseCase } from '../../../feature';
import { found, invalidInput, Refusal } from '../../../refusal';
import { assertSeen, nextRevision, record, revised, watch, writeOnce } from '../../identity/writes';
import { presentTeams } from './list-teams';

export const createTeam: UseCase<'createTeam'> = async (services, request) => {
  const { companyId } = request.caller;
  const { name } = request.body;
  const id = await writeOnce(services, request, async (tx) => {
    const others = await lockTeams(tx, companyId);
    if (others.length >= MAX_TEAMS) throw new Refusal('too_many_teams');
    assertNameFree(name, others);
    const team = { companyId, id: newId(services.clock()), name };
    await tx.insert(teams).values(team);
    record(tx, 'team', team);
    return team.id;
  });
  return found(await presentTeams(services.db, { companyId, teamIds: [id] }));
};

export const renameTeam: UseCase<'renameTeam'> = async (services, request) => {
  const { companyId } = request.caller;
  const { id } = request.params;
  const { name } = request.body;
  await writeOnce(services, request, async (tx) => {
    const all = await lockTeams(tx, companyId);
    const revision = nextRevision(found(all.filter((team) => team.id === id)), request);
    assertNameFree(
      name,
      all.filter((team) => team.id !== id),
    );
    await watch(tx, 'team', teams, matching(teams, { companyId, id }));
    await tx.update(teams).set({ name, revision }).where(matching(teams, { companyId, id }));
  });
  return found(await presentTeams(services.db, { companyId, teamIds: [id] }));
};

export const deleteTeam: UseCase<'deleteTeam'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId } = request.caller;
    const teamId = request.params.id;
    assertSeen(found((await lockTeams(tx, companyId)).filter(({ id }) => id === teamId)), request);
    const inTeam = await tx
      .select({ id: members.id })
      .from(members)
      .where(matching(members, { companyId, teamId }));
    const isInTeam = matching(
      members,
      { companyId },
      inList(
        members.id,
        inTeam.map(({ id }) => id),
      ),
    );
    const isSupervising = matching(teamSupervisors, { companyId, teamId });
    const isTeam = matching(teams, { companyId, id: teamId });
    await watch(tx, 'member', members, isInTeam);
    await watch(tx, 'supervision', teamSupervisors, isSupervising);
    await watch(tx, 'team', teams, isTeam);
    await tx
      .update(members)
      .set({ teamId: null, ...revised(members) })
      .where(isInTeam);
    await tx
      .update(openShifts)
      .set({ teamId: null, ...revised(openShifts) })
      .where(matching(openShifts, { companyId, teamId }));
    await tx.delete(teamSupervisors).where(isSupervising);
    await tx.delete(teams).where(isTeam);
  });

async function lockTeams(tx: Transaction, companyId: string): Promise<TeamRow[]> {
  await lockCompany(tx, companyId);
  return tx.select().from(teams).where(eq(teams.companyId, companyId));
}

/** People choose a team by its name alone, so "Depo" and "DEPO" cannot both exist. */
function assertNameFree(name: string, others: TeamRow[]): void {
  if (others.some((other) => foldText(other.name) === foldText(name)))
    throw invalidInput({
      field: 'name',
      reason: 'team_name_taken',
      message: 'Another team has it',
    });
}
