import { DAY } from '@attendance/domain/calendar';
import { and, eq, gt } from 'drizzle-orm';
import { companies, members, newId } from '../../db';
import type { UseCase } from '../../feature';
import { Refusal } from '../../refusal';
import { tidyReadableCode } from '../../secrets';
import { limitFailures } from '../allowances';
import { addMembers, lockUnattachedUser } from '../members';

export const joinCompany: UseCase<'joinCompany'> = (services, { caller: { userId }, body }) =>
  limitFailures(
    services,
    { key: `invite-failures:${userId}`, times: 10, withinMs: DAY },
    async (tx) => {
      const now = services.clock();
      const { displayName } = await lockUnattachedUser(tx, userId);
      const [company] = await tx
        .select({ id: companies.id })
        .from(companies)
        .where(
          and(
            eq(companies.inviteCode, tidyReadableCode(body.code)),
            gt(companies.inviteExpiresAt, now),
          ),
        );
      if (!company) return new Refusal('invite_invalid');

      if (
        await tx.$count(members, and(eq(members.companyId, company.id), eq(members.userId, userId)))
      ) {
        const message = 'Only a manager can bring a removed member back.';
        throw new Refusal('invite_invalid', {
          errors: [{ field: 'code', reason: 'member_removed', message }],
        });
      }

      const memberId = newId(now);
      await addMembers(
        tx,
        [{ companyId: company.id, id: memberId, userId, displayName, role: 'employee' }],
        now,
      );
      return { memberId };
    },
  );
