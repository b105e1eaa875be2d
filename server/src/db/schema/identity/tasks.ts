import { boolean, customType, index, int, mysqlTable } from 'drizzle-orm/mysql-core';
import { ascii, digest, instant, json, keyedBy } from '../columns';

const bytes = customType<{ data: Buffer }>({ dataType: () => 'mediumblob' });

/** All of an answer but its body. */
export interface TaskEnding {
  status: number;
  /** Sealed, as the body is, since a file's name can name a person. */
  headers: string;
  size: number;
  packedSize: number;
}

/**
 * A request that was answered "later", so that any process can say how it is going. Its times are
 * the database's own, because one process writes them and another reads them.
 */
export const tasks = mysqlTable(
  'tasks',
  {
    /** A hash of its address and of its caller's token. */
    id: digest().primaryKey(),
    route: ascii({ length: 64 }).notNull(),
    isRunning: boolean().notNull(),
    records: int().notNull(),
    /** When its process last showed that it is alive. */
    beatAt: instant().notNull(),
    /** When its caller last did. */
    askedAt: instant().notNull(),
    ending: json().$type<TaskEnding>(),
  },
  (table) => [index('by_beat').on(table.beatAt)],
);

/** The body of a task's answer, sealed with a key that only its caller can bring. */
export const taskParts = mysqlTable(
  'task_parts',
  { taskId: digest().notNull(), position: int().notNull(), sealed: bytes().notNull() },
  (table) => [keyedBy(table.taskId, table.position)],
);
