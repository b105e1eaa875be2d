import { Readable } from 'node:stream';
import type { RouteName, TaskProgress } from '@attendance/contract';
import { MINUTE, SECOND } from '@attendance/domain/calendar';
import { and, eq, lt, sql } from 'drizzle-orm';
import { deleteInBatches, inList, taskParts, tasks, type Database } from '#db';
import type { Spool } from '../../../files/spool';
import { found, Refusal } from '../../../refusal';
import type { TaskKey } from './task-key';

/** A process that has been silent for this long has died, and its transaction with it. */
const LOST_AFTER = 20 * SECOND;
const ABANDONED_AFTER = MINUTE;
const KEPT_FOR = 30 * MINUTE;

const NOW = sql<number>`unix_timestamp() * 1000`;

export interface TaskAnswer {
  status: number;
  headers: Record<string, string>;
  body: Spool;
}

export async function openTask(db: Database, { id }: TaskKey, route: RouteName): Promise<void> {
  await db
    .insert(tasks)
    .values({ id, route, isRunning: false, records: 0, beatAt: NOW, askedAt: NOW });
}

/** Shows that these tasks are alive, and returns the ids of those that nobody asks after any more. */
export async function reportOnTasks(
  db: Database,
  progressOf: ReadonlyMap<string, TaskProgress>,
): Promise<string[]> {
  const isOurs = inList(tasks.id, [...progressOf.keys()]);
  await db.update(tasks).set({ beatAt: NOW }).where(isOurs);
  for (const [id, { state, records }] of progressOf)
    if (state === 'running')
      await db.update(tasks).set({ isRunning: true, records }).where(eq(tasks.id, id));
  const abandoned = await db
    .select({ id: tasks.id })
    .from(tasks)
    .where(and(isOurs, lt(tasks.askedAt, sql`${NOW} - ${ABANDONED_AFTER}`)));
  return abandoned.map(({ id }) => id);
}

export async function endTask(db: Database, key: TaskKey, answer: TaskAnswer): Promise<void> {
  const { packed, ...sizes } = answer.body;
  let position = 0;
  for await (const part of packed)
    await db
      .insert(taskParts)
      .values({ taskId: key.id, position: position++, sealed: key.seal(part) });
  const headers = key.seal(Buffer.from(JSON.stringify(answer.headers))).toString('base64');
  await db
    .update(tasks)
    .set({ ending: { status: answer.status, headers, ...sizes }, beatAt: NOW })
    .where(eq(tasks.id, key.id));
}

export async function askAfterTask(
  db: Database,
  key: TaskKey,
): Promise<{ route: RouteName; progress: TaskProgress; answer?: TaskAnswer } | undefined> {
  const isIt = eq(tasks.id, key.id);
  const [row] = await db
    .select({ task: tasks, now: NOW.mapWith(Number) })
    .from(tasks)
    .where(isIt);
  if (!row) return undefined;
  const { route, isRunning, records, beatAt, ending } = row.task;
  const task = {
    route: route as RouteName,
    progress: { state: isRunning ? 'running' : 'waiting', records } satisfies TaskProgress,
  };

  if (ending) {
    const { status, headers: sealed, ...sizes } = ending;
    const headers = JSON.parse(key.unseal(Buffer.from(sealed, 'base64')).toString());
    const packed = Readable.from(partsOf(db, key, sizes.packedSize), { objectMode: false });
    return { ...task, answer: { status, headers, body: { ...sizes, packed } } };
  }
  if (row.now - beatAt > LOST_AFTER)
    throw new Refusal('unavailable', {
      detail: 'The work or its answer was lost. Send the request again, a write under the same id.',
    });
  await db.update(tasks).set({ askedAt: NOW }).where(isIt);
  return task;
}

async function* partsOf(db: Database, key: TaskKey, packedSize: number): AsyncGenerator<Buffer> {
  for (let position = 0, left = packedSize; left > 0; position++) {
    const isIt = and(eq(taskParts.taskId, key.id), eq(taskParts.position, position));
    const part = key.unseal(found(await db.select().from(taskParts).where(isIt)).sealed);
    left -= part.length;
    yield part;
  }
}

export async function sweepTasks(db: Database): Promise<void> {
  const isOver = lt(tasks.beatAt, sql`${NOW} - ${KEPT_FOR}`);
  for (const { id } of await db.select({ id: tasks.id }).from(tasks).where(isOver)) {
    await deleteInBatches(db, taskParts, eq(taskParts.taskId, id));
    await db.delete(tasks).where(eq(tasks.id, id));
  }
}
