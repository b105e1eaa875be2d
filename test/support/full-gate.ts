import { onTestFinished } from 'vitest';
import { gateOf } from '../../server/src/pacing/gate';
import type { TestServer } from './test-server';

/** Takes every place in some lanes, as other companies' work would, until the result is called. */
export function fillGate(server: TestServer, lanes = ['small', 'lists', 'long']) {
  let open;
  const opened = new Promise<void>((resolve) => (open = resolve));
  onTestFinished(() => open());
  for (const name of lanes)
    for (const owner of 'abcdefgh') void gateOf(server.services)[name].run({ owner }, () => opened);
  return open as () => void;
}
