import { MINUTE } from '@attendance/domain/calendar';
import type { Feature } from '../../../feature';
import { sweepTasks } from './task-store';

export const tasksFeature: Feature = {
  jobs: [{ name: 'sweep-tasks', everyMs: MINUTE, run: ({ db }) => sweepTasks(db) }],
};

export { taskKeyOf, type TaskKey } from './task-key';
export { askAfterTask, endTask, openTask, reportOnTasks } from './task-store';
