import { setMaxListeners } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import type { Job } from '../feature';
import type { Services } from '../services';

/** Runs each job over and over. The function it returns stops them and waits for any under way. */
export function repeatJobs(services: Services, jobs: readonly Job[]): () => Promise<void> {
  const stopping = new AbortController();
  const { signal } = stopping;
  setMaxListeners(jobs.length, signal);

  async function repeat(job: Job): Promise<void> {
    while (!signal.aborted) {
      const outcome = await job
        .run(services)
        .catch((error: unknown) => services.log.error({ error, job: job.name }, 'A job failed'));
      if (outcome !== 'more')
        await sleep(job.everyMs, undefined, { signal }).catch(() => undefined);
    }
  }

  const loops = jobs.map(repeat);
  return async () => {
    stopping.abort();
    await Promise.all(loops);
  };
}
