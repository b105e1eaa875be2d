import { DAY, HOUR, SECOND, type Instant } from '@attendance/domain/calendar';
import { and, eq, isNotNull, lte } from 'drizzle-orm';
import { companies, matching, members, users, type Transaction } from '#db';
import type { Job } from '../../../feature';
import { isMember } from '../../company/memberships';
import { noticeAbout } from './notice-mails';

/** One after another, so that sign-in codes still get through to the mail server. */
const MAILS_A_TURN = 20;
const RETRY_AFTER = HOUR;
const GIVE_UP_AFTER = 3 * DAY;

/** For every active member who has an account. */
export async function queueNotices(
  tx: Transaction,
  companyId: string,
  now: Instant,
): Promise<void> {
  await tx
    .update(members)
    .set({ noticeDueAt: now })
    .where(matching(members, { companyId, status: 'active' }, isNotNull(members.userId)));
}

export const mailMembersJob: Job = {
  name: 'mail-members',
  everyMs: 2 * SECOND,
  async run({ db, clock, mailer, log }) {
    const now = clock();
    const waiting = await db
      .select({
        memberId: members.id,
        company: companies,
        to: users.email,
        language: users.language,
      })
      .from(members, { forceIndex: 'by_notice' })
      .innerJoin(users, eq(users.id, members.userId))
      .innerJoin(companies, eq(companies.id, members.companyId))
      .where(lte(members.noticeDueAt, now))
      .limit(MAILS_A_TURN);

    const retryAt = now + RETRY_AFTER;
    for (const { memberId, company, to, language } of waiting) {
      const isThem = isMember({ companyId: company.id, memberId });
      // Putting it off is also what keeps another server process from sending it.
      const [{ affectedRows }] = await db
        .update(members)
        .set({ noticeDueAt: retryAt })
        .where(and(isThem, lte(members.noticeDueAt, now)));
      if (affectedRows === 0) continue;

      const isSent = await mailer.send({ to, ...noticeAbout(company, language) }).then(
        () => true,
        (error: unknown) => {
          log.warn(
            { error, companyId: company.id, memberId },
            'A mail about a company was not sent',
          );
          return false;
        },
      );
      if (isSent || now > (company.deletedAt ?? 0) + GIVE_UP_AFTER)
        await db
          .update(members)
          .set({ noticeDueAt: null })
          .where(and(isThem, eq(members.noticeDueAt, retryAt)));
      if (!isSent) return;
    }
  },
};
