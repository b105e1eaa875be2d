import { DAY, type Instant } from '@attendance/domain/calendar';
import { and, eq, gt, isNull } from 'drizzle-orm';
import { companies, members, newId, type MemberRow, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { tidyReadableCode } from '../../../lib/secrets';
import { Refusal } from '../../../refusal';
import { limitFailures } from '../../identity/rate-limits';
import { unlessRepeated } from '../../identity/writes';
import { addMembers, lockUnattachedUser } from '../../company/memberships';
import { takeOver } from './take-over';

export const joinCompany: UseCase<'joinCompany'> = async (services, request) => {
  const { caller, body } = request;
  const failures = { key: `invite-failures:${caller.userId}`, times: 10, withinMs: DAY };
  const now = services.clock();
  const memberId = await limitFailures(services, failures, (tx) =>
    unlessRepeated(tx, request, now, () => join(tx, caller.userId, body.code, now)),
  );
  if (memberId === null) throw new Refusal('invite_invalid');
  return { memberId: memberId ?? null };
};

/** As `takeOver`, or null for a wrong code. */
async function join(
  tx: Transaction,
  userId: string,
  code: string,
  now: Instant,
): Promise<string | undefined | null> {
  const user = await lockUnattachedUser(tx, userId);
  const [company] = await tx
    .select({ id: companies.id })
    .from(companies)
    .where(
      and(eq(companies.inviteCode, tidyReadableCode(code)), gt(companies.inviteExpiresAt, now)),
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
  if (ownRow)
    return takeOver(tx, { companyId, memberId: ownRow.id }, { ...user, hasInviteCode: true }, now);

  const id = newId(now);
  const { displayName } = user;
  await addMembers(tx, [{ companyId, id, userId, displayName, role: 'employee' }], now);
  return id;
}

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
