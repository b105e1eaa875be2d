import { REMINDER_KINDS, type ReminderChoices } from '@attendance/contract';
import { eq } from 'drizzle-orm';
import { insertAll, inTransaction, reminderChoices } from '#db';
import type { UseCase } from '../../../feature';

const ALL_ON: ReminderChoices = {
  notStarted: true,
  stillOnShift: true,
  mealDue: true,
  notArrivedDigest: true,
};

export const getReminders: UseCase<'getReminders'> = async ({ db }, { caller: { userId } }) => {
  const rows = await db.select().from(reminderChoices).where(eq(reminderChoices.userId, userId));
  return { ...ALL_ON, ...Object.fromEntries(rows.map(({ kind, isOn }) => [kind, isOn])) };
};

export const setReminders: UseCase<'setReminders'> = async (services, { caller, body }) => {
  const rows = REMINDER_KINDS.flatMap((kind) => {
    const isOn = body[kind];
    return isOn === undefined ? [] : { userId: caller.userId, kind, isOn };
  });
  await inTransaction(services.db, (tx) =>
    insertAll(tx, reminderChoices, rows, [reminderChoices.isOn]),
  );
  return getReminders(services, { caller });
};
