import { routes } from '@attendance/contract';
import { isoOrNull } from '@attendance/domain/calendar';
import { calendarAddresses, inList, matching, type Transaction } from '#db';
import type { UseCase } from '../../../feature';
import { hashToken, randomToken } from '../../../lib/secrets';
import { record, writeOnce } from '../../identity/writes';

export const getCalendarAddress: UseCase<'getCalendarAddress'> = async (
  { db },
  { caller: { companyId, memberId, userId } },
) => {
  const [address] = await db
    .select()
    .from(calendarAddresses)
    .where(matching(calendarAddresses, { companyId, memberId, userId }));
  return { createdAt: isoOrNull(address?.createdAt ?? null) };
};

export const issueCalendarAddress: UseCase<'issueCalendarAddress'> = async (services, request) => {
  const { companyId, memberId, userId } = request.caller;
  const token = randomToken();
  const set = { userId, tokenHash: hashToken(token), createdAt: services.clock() };
  await writeOnce(services, request, async (tx) => {
    await tx
      .insert(calendarAddresses)
      .values({ companyId, memberId, ...set })
      .onDuplicateKeyUpdate({ set });
    record(tx, 'calendar', { companyId, memberId });
  });
  return { path: routes.getCalendar.path.replace(':token', token) };
};

export const revokeCalendarAddress: UseCase<'revokeCalendarAddress'> = (services, request) =>
  writeOnce(services, request, async (tx) => {
    const { companyId, memberId } = request.caller;
    if (await endCalendarAddresses(tx, companyId, [memberId]))
      record(tx, 'calendar', { companyId, memberId });
  });

/** Whether they had any. */
export async function endCalendarAddresses(
  tx: Transaction,
  companyId: string,
  memberIds: readonly string[],
): Promise<boolean> {
  const [{ affectedRows }] = await tx
    .delete(calendarAddresses)
    .where(
      matching(calendarAddresses, { companyId }, inList(calendarAddresses.memberId, memberIds)),
    );
  return affectedRows > 0;
}
