import { eq } from 'drizzle-orm';
import { announcements } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { assertTeams } from '../../company/teams';
import { writeOnce } from '../../identity/writes';
import { queuePushes } from '../pushes';
import { beginMessage } from './authorship';
import { findAnnouncements } from './list-announcements';

export const publishAnnouncement: UseCase<'publishAnnouncement'> = async (services, request) => {
  const { caller, body } = request;
  const published = await writeOnce(services, request, async (tx) => {
    const { companyId, memberId } = caller;
    const { teamId } = body;
    await assertTeams(tx, companyId, [teamId]);
    const now = services.clock();
    const { id, ...message } = await beginMessage(tx, caller, now);
    await tx.insert(announcements).values({ id, ...message, ...body });
    await queuePushes(
      tx,
      [
        {
          companyId,
          topic: 'announcement',
          subjectIds: [id],
          audience: 'other_members',
          memberId,
          teamId,
        },
      ],
      now,
    );
    return id;
  });
  return found(await findAnnouncements(services.db, caller, eq(announcements.id, published)));
};
