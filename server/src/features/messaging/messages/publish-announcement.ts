import { eq } from 'drizzle-orm';
import { announcements, inTransaction } from '#db';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import { queuePushes } from '../pushes';
import { beginMessage } from './authorship';
import { findAnnouncements } from './list-announcements';

export const publishAnnouncement: UseCase<'publishAnnouncement'> = (
  { db, clock },
  { caller, body },
) =>
  inTransaction(db, async (tx) => {
    const { companyId, memberId } = caller;
    const now = clock();
    const { id, ...message } = await beginMessage(tx, caller, now);
    await tx.insert(announcements).values({ id, ...message, ...body });
    await queuePushes(
      tx,
      [{ companyId, topic: 'announcement', subjectIds: [id], audience: 'other_members', memberId }],
      now,
    );
    return found(await findAnnouncements(tx, caller, eq(announcements.id, id)));
  });
