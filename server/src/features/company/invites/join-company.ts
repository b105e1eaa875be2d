import { DAY } from '@attendance/domain/calendar';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { companies, members, newId, type MemberRow, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { tidyReadableCode } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { limitFailures } from '../../identity/rate-limits';
import { addMembers, lockUnattachedUser } from '../memberships';
import { takeOver } from './offers';

export const joinCompany: UseCase<'joinCompany'> = async (
  services,
  { caller: { userId }, body },
) => {
  const failures = { key: `invite-failures:${userId}`, times: 10, withinMs: DAY };
  const joined = await limitFailures(services, failures, async (tx) => {
    const now = services.clock();
    const user = await lockUnattachedUser(tx, userId);
    const [company] = await tx
      .select({ id: companies.id })
      .from(companies)
      .where(
        and(
          eq(companies.inviteCode, tidyReadableCode(body.code)),
          gt(companies.inviteExpiresAt, now),
        ),
      )
      .for('update');
    if (!company) return null;
    const companyId = company.id;

    const ownRow = await findOwnRow(tx, companyId, user);
    if (ownRow?.status === 'removed') {
      const message = 'Only a manager can bring a removed member back.';
      throw new Refusal('invite_invalid', {
        errors: [{ field: 'code', reason: 'member_removed', message }],
      });
    }
    if (ownRow) return takeOver(tx, { companyId, memberId: ownRow.id }, user, now);

    const id = newId(now);
    const { displayName } = user;
    await addMembers(tx, [{ companyId, id, userId, displayName, role: 'employee' }], now);
    return { memberId: id };
  });
  if (!joined) throw new Refusal('invite_invalid');
  return joined;
};

/** The row that they had before, or else one that a manager added under their address. */
async function findOwnRow(
  tx: Transaction,
  companyId: string,
  user: { id: string; email: string },
): Promise<MemberRow | undefined> {
  const ofCompany = eq(members.companyId, companyId);
  const [earlier] = await tx
    .select()
    .from(members)
    .where(and(ofCompany, eq(members.userId, user.id)));
  const [offered] = await tx
    .select()
    .from(members)
    .where(and(ofCompany, eq(members.email, user.email), isNull(members.userId)));
  return earlier ?? offered;
}
