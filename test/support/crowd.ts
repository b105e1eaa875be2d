import { DAY } from '@attendance/domain/calendar';
import {
  insertAll,
  inTransaction,
  newId,
  pushDevices,
  sessions,
  users,
  type Database,
} from '../../server/src/db';
import { addMembers } from '../../server/src/features/company/memberships';
import { hashToken } from '../../server/src/lib/secrets';

/** Signs each of these accounts in on an Android phone, whose push token is the account's id. */
export async function addPhones(db: Database, userIds: string[], now: number) {
  const phones = userIds.map((userId) => ({
    userId,
    token: userId,
    tokenHash: hashToken(userId),
    sessionHash: hashToken(userId),
    platform: 'android' as const,
    service: 'fcm' as const,
    expiresAt: now + DAY,
  }));
  await inTransaction(db, async (tx) => {
    await insertAll(tx, sessions, phones);
    await insertAll(tx, pushDevices, phones);
  });
}

/** Employees with phones, straight into the tables. Returns their push tokens. */
export async function addCrowd(db: Database, companyId: string, size: number, now: number) {
  const people = Array.from({ length: size }, (_, index) => {
    const id = newId(now);
    return {
      id,
      userId: id,
      companyId,
      displayName: `Person ${index}`,
      email: `${id}@example.com`,
      role: 'employee' as const,
      language: 'en' as const,
      createdAt: now,
    };
  });
  await inTransaction(db, async (tx) => {
    await insertAll(tx, users, people);
    for (let start = 0; start < size; start += 1000)
      await addMembers(tx, people.slice(start, start + 1000), now);
  });
  const ids = people.map(({ id }) => id);
  await addPhones(db, ids, now);
  return ids;
}
