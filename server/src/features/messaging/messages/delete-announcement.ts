import { announcementReads, announcements, inTransaction, matching } from '#db';
import type { UseCase } from '../../../feature';
import { assertFound } from '../../../refusal';

export const deleteAnnouncement: UseCase<'deleteAnnouncement'> = (
  { db },
  { caller: { companyId }, params: { id } },
) =>
  inTransaction(db, async (tx) => {
    await tx
      .delete(announcements)
      .where(matching(announcements, { companyId, id }))
      .then(assertFound);
    await tx
      .delete(announcementReads)
      .where(matching(announcementReads, { companyId, announcementId: id }));
  });
