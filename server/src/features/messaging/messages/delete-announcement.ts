import { and, eq } from 'drizzle-orm';
import { announcementReads, announcements, inTransaction } from '../../../db';
import type { UseCase } from '../../../feature';
import { Refusal } from '../../../refusal';

export const deleteAnnouncement: UseCase<'deleteAnnouncement'> = (
  { db },
  { caller: { companyId }, params: { id } },
) =>
  inTransaction(db, async (tx) => {
    const [{ affectedRows }] = await tx
      .delete(announcements)
      .where(and(eq(announcements.companyId, companyId), eq(announcements.id, id)));
    if (affectedRows === 0) throw new Refusal('not_found');
    await tx
      .delete(announcementReads)
      .where(
        and(eq(announcementReads.companyId, companyId), eq(announcementReads.announcementId, id)),
      );
  });
