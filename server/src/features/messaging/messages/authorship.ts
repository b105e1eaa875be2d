import { FORMER_EMPLOYEE } from '@attendance/contract';
import { DAY, toIso, type Instant } from '@attendance/domain/calendar';
import type { SQL } from 'drizzle-orm';
import { matching, members, newId, type announcements, type issues, type Transaction } from '#db';
import type { MemberKey } from '../../../callers';
import { countOrRefuse } from '../../identity/rate-limits';

const MESSAGES_A_DAY = 500;

export function isAuthorOf(message: typeof announcements | typeof issues): SQL | undefined {
  return matching(members, { companyId: message.companyId, id: message.authorId });
}

/** The columns that any new message starts with. It counts toward its author's daily limit. */
export async function beginMessage(
  tx: Transaction,
  { companyId, memberId }: MemberKey,
  now: Instant,
): Promise<{ companyId: string; id: string; authorId: string; createdAt: Instant }> {
  await countOrRefuse(
    tx,
    { key: `messages:${memberId}`, times: MESSAGES_A_DAY, withinMs: DAY },
    now,
  );
  return { companyId, id: newId(now), authorId: memberId, createdAt: now };
}

export function presentAuthorship(row: { authorName: string | null; createdAt: Instant }): {
  authorName: string;
  createdAt: string;
} {
  return { authorName: row.authorName ?? FORMER_EMPLOYEE, createdAt: toIso(row.createdAt) };
}
