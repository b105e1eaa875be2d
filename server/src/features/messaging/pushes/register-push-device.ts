import { eq, getTableColumns } from 'drizzle-orm';
import { insertAll, inTransaction, pushDevices } from '#db';
import type { UseCase } from '../../../feature';
import { hashToken } from '../../../lib/secrets';
import { pushServiceOf } from '../../../ports/push-services';
import { invalidInput } from '../../../refusal';

export const getWebPushKey: UseCase<'getWebPushKey'> = async ({ push }) => ({
  key: push.webPushKey ?? null,
});

export const registerPushDevice: UseCase<'registerPushDevice'> = async (
  { db },
  { caller: { sessionHash, userId }, body: { platform, token } },
) => {
  const service = pushServiceOf({ platform, value: token });
  if (!service) {
    throw invalidInput({
      field: 'token',
      reason: 'unknown_push_service',
      message: 'Not the token or subscription of a known push service',
    });
  }

  const tokenHash = hashToken(token);
  await inTransaction(db, async (tx) => {
    // Whoever had this device before gets nothing more on it.
    await tx.delete(pushDevices).where(eq(pushDevices.tokenHash, tokenHash));
    const device = { sessionHash, userId, platform, service, token, tokenHash };
    await insertAll(tx, pushDevices, [device], Object.values(getTableColumns(pushDevices)));
  });
};
