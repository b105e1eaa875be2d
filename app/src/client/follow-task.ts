import type { Route, TaskProgress } from '@attendance/contract';
import { SECOND } from '@attendance/domain/calendar';
import { ApiError } from './api-error';
import type { Store } from './store';

/** The work goes on through a tunnel or a proxy's restart, so asking after it does too. */
const MISSES_BORNE = 30;

export interface TaskUnderWay extends TaskProgress {
  /** Where to ask after it. */
  path: string;
  route: Route;
}

export interface Exchanged {
  reply?: unknown;
  later?: Omit<TaskUnderWay, 'route'>;
}

/** The reply, once there is one. Until then the call is listed in `tasks`. */
export async function followTask(
  tasks: Store<readonly TaskUnderWay[]>,
  route: Route,
  first: Exchanged,
  ask: (path: string) => Promise<Exchanged>,
): Promise<unknown> {
  if (!first.later) return first.reply;
  const { path } = first.later;
  const others = (): TaskUnderWay[] => tasks.get().filter((task) => task.path !== path);

  let latest = first;
  try {
    for (let misses = 0; latest.later;) {
      tasks.set([...others(), { ...latest.later, route }]);
      await new Promise<void>((resolve) => setTimeout(resolve, SECOND));
      try {
        latest = await ask(path);
        misses = 0;
      } catch (error) {
        if (error instanceof ApiError || ++misses > MISSES_BORNE) throw error;
      }
    }
    return latest.reply;
  } finally {
    tasks.set(others());
  }
}
