import { announcementReads, announcements, matching } from '#db';
import type { UseCase } from '../../../feature';
import { assertFound } from '../../../refusal';
import { writeOnce } from '../../identity/writes';

export const deleteAnnouncement: UseCase<'deleteAnnouncement'> = async (services, request) => {
  const { params } = request;
  const { companyId } = request.caller;
  const { id } = params;
  await writeOnce(services, request, async (tx) => {
    await tx
      .delete(announcements)
      .where(matching(announcements, { companyId, id }))
      .then(assertFound);
    await tx
      .delete(announcementReads)
      .where(matching(announcementReads, { companyId, announcementId: id }));
  });
};
