import { setInterval } from 'node:timers/promises';
import type { ApiCaller } from '../../dev/api-caller';

/** The person's latest shift, once an app that is out of sight has closed it. */
export async function untilOffShift(person: ApiCaller) {
  for await (const _ of setInterval(50, null, { signal: AbortSignal.timeout(60_000) })) {
    const latest = (await person.call('getToday')).shifts.at(-1);
    if (latest?.state === 'closed') return latest;
  }
}
