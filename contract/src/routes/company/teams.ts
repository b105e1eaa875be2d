import * as z from 'zod';
import { field, idParams } from '../../fields';
import { listOf } from '../../lists';
import { periodQuery } from '../../period';
import { defineRoutes } from '../../route';

export const MAX_TEAMS = 500;

/** The pipeline narrows the caller's reach by it, so a use case need not read it. */
export const teamQuery = z.object({
  teamId: field.id.optional().describe('Only those who are in this team now'),
});

export const teamPeriodQuery = periodQuery.safeExtend(teamQuery.shape);

const teamDetails = z.object({ name: field.line(80) });

const teamSchema = z.object({
  id: field.id,
  revision: field.revision,
  name: z.string(),
  /** Active members. */
  headcount: z.int(),
  supervisors: z.array(z.object({ id: field.id, displayName: z.string() })),
});

export type Team = z.output<typeof teamSchema>;

export const teamsRoutes = defineRoutes({
  listTeams: {
    method: 'GET',
    path: '/teams',
    summary: "The company's teams, or those that the caller supervises, by name",
    access: 'teams.read',
    reply: listOf(teamSchema),
  },
  createTeam: {
    method: 'POST',
    path: '/teams',
    summary: 'Add a team',
    access: 'members.manage',
    light: true,
    audit: 'team.added',
    once: 'create',
    body: teamDetails,
    reply: teamSchema,
    refusals: ['too_many_teams'],
  },
  renameTeam: {
    method: 'PATCH',
    path: '/teams/:id',
    summary: 'Rename a team',
    access: 'members.manage',
    light: true,
    audit: 'team.changed',
    once: 'change',
    revises: 'the team',
    params: idParams,
    body: teamDetails,
    reply: teamSchema,
  },
  deleteTeam: {
    method: 'DELETE',
    path: '/teams/:id',
    summary: 'Delete a team; its members are then in none',
    access: 'members.manage',
    audit: 'team.removed',
    once: 'change',
    revises: 'the team',
    params: idParams,
  },
});
