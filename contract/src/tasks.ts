import * as z from 'zod';

/** Where a caller who sent `Prefer: respond-async` asks after work that was answered with 202. */
export const TASKS_PATH = '/tasks';

export const taskProgressSchema = z.object({
  /** `waiting` until its turn comes. */
  state: z.enum(['waiting', 'running']),
  /** How many it has read or written so far. */
  records: z.int(),
});

export type TaskProgress = z.output<typeof taskProgressSchema>;
