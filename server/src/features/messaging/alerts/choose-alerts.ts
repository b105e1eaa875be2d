import { members } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { isMember } from '../../company/memberships';

export const getAlertChoices: UseCase<'getAlertChoices'> = async ({ db }, { caller }) =>
  found(
    await db.select({ allTeams: members.followsAllTeams }).from(members).where(isMember(caller)),
  );

export const setAlertChoices: UseCase<'setAlertChoices'> = async ({ db }, { caller, body }) => {
  await db.update(members).set({ followsAllTeams: body.allTeams }).where(isMember(caller));
  return body;
};
