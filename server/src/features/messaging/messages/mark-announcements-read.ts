import { and, eq, inArray } from 'drizzle-orm';
import { announcementReads, announcements, matching } from '#db';
import type { MemberKey } from '../../../callers';
import type { UseCase } from '../../../feature';
import { found } from '../../../refusal';
import type { Services } from '../../../services';
import { findAnnouncements, isReader, isUnreadByReader, readers } from './list-announcements';

export const markAnnouncementRead: UseCase<'markAnnouncementRead'> = async (
  services,
  { caller, params: { id } },
) => {
  const { unread } = found(await findAnnouncements(services.db, caller, eq(announcements.id, id)));
  if (unread) await markRead(services, caller, [id]);
};

export const markAllAnnouncementsRead: UseCase<'markAllAnnouncementsRead'> = async (
  services,
  { caller },
) => {
  const unread = await services.db
    .select({ id: announcements.id })
    .from(announcements)
    .innerJoin(readers, isReader(caller))
    .where(and(eq(announcements.companyId, caller.companyId), isUnreadByReader(services.db)));
  const ids = unread.map(({ id }) => id);
  if (ids.length > 0) await markRead(services, caller, ids);
};

async function markRead(
  { db, clock }: Services,
  { companyId, memberId }: MemberKey,
  ids: string[],
): Promise<void> {
  const readAt = clock();
  await db
    .insert(announcementReads)
    .ignore()
    .values(ids.map((announcementId) => ({ companyId, memberId, announcementId, readAt })));
  // Counted afresh after the commit, so that two marks at once neither hide nor double each other.
  const readCount = db.$count(
    announcementReads,
    matching(announcementReads, { companyId, announcementId: announcements.id }),
  );
  await db
    .update(announcements)
    .set({ readCount })
    .where(and(eq(announcements.companyId, companyId), inArray(announcements.id, ids)));
}
