import { randomUUID } from 'node:crypto';
import type { ApiCaller } from '../../dev/api-caller';
import type { TestServer } from './test-server';

/** Registers a phone for a person. `pushes` runs the jobs and gives all that the phone has received. */
export async function phoneOf(server: TestServer, person: ApiCaller, platform = 'android') {
  const token = randomUUID();
  await person.call('registerPushDevice', { body: { platform, token } });
  return {
    token,
    async pushes() {
      // The second run delivers what the first one's later jobs queued.
      await server.runJobs();
      await server.runJobs();
      return server.push.sent.filter(({ to }) => to === token);
    },
  };
}
