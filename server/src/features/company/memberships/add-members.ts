import type { Instant } from '@attendance/domain/calendar';
import { eq } from 'drizzle-orm';
import { employments, insertAll, matching, members, users, type Transaction } from '#db';
import { Refusal } from '../../../refusal';
import { record } from '../../identity/writes';

type NewMember = Omit<typeof members.$inferInsert, 'status' | 'joinedAt'>;

export async function addMembers(
  tx: Transaction,
  newMembers: NewMember[],
  now: Instant,
): Promise<void> {
  const rows = newMembers.map((member) => ({
    ...member,
    status: 'active' as const,
    isNamedByManager: !member.userId,
    worksShifts: member.worksShifts ?? member.role === 'employee',
    joinedAt: now,
  }));
  const starts = rows
    .filter(({ worksShifts }) => worksShifts)
    .map(({ companyId, id }) => ({ companyId, memberId: id, startAt: now }));
  await insertAll(tx, members, rows);
  for (const member of newMembers) {
    const { companyId, id } = member;
    const given = Object.entries(member).filter(([column]) => column in members);
    // The entry is about them, so it need not hold their name.
    record(tx, 'member', {
      ...Object.fromEntries(given),
      companyId,
      id,
      displayName: null,
      userId: null,
    });
  }
  await insertAll(tx, employments, starts);
}

/** For someone about to enter a company. The lock makes two attempts at once take turns. */
export async function lockUnattachedUser(
  tx: Transaction,
  userId: string,
): Promise<typeof users.$inferSelect> {
  const [user] = await tx.select().from(users).where(eq(users.id, userId)).for('update');
  if (!user) throw new Refusal('unauthenticated');
  if (await tx.$count(members, matching(members, { userId, isActive: 1 }))) {
    throw new Refusal('already_member');
  }
  return user;
}
