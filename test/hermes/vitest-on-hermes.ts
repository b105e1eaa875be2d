import FakeTimers from '@sinonjs/fake-timers';
import { chai, JestAsymmetricMatchers, JestChaiExpect, JestExtend } from '@vitest/expect';
import { fn, spyOn } from '@vitest/spy';

// Vitest's runner needs Node. This stands in for it, with Vitest's own matchers and spies.

for (const plugin of [JestExtend, JestChaiExpect, JestAsymmetricMatchers]) chai.use(plugin);
export const { expect } = chai;

let clock;
export const vi = {
  fn,
  spyOn,
  useFakeTimers({ now }) {
    const toFake = ['Date', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'];
    clock = FakeTimers.withGlobal(globalThis).install({
      now,
      toFake,
      shouldClearNativeTimers: true,
    });
  },
  useRealTimers: () => clock.uninstall(),
  setSystemTime: (time) => clock.setSystemTime(new Date(time)),
  advanceTimersByTimeAsync: (milliseconds) => clock.tickAsync(milliseconds),
};

function withEach(declare) {
  const each = (rows) => (name, body) => {
    for (const [index, row] of rows.entries())
      declare(`${name} [${index}]`, () => (rows.every(Array.isArray) ? body(...row) : body(row)));
  };
  return Object.assign(declare, { each });
}

const tests = [];
const cleanUps = [];

export const describe = withEach((_name, body) => body());
export const it = withEach((name, body) => tests.push({ name, body }));
export const test = it;
export const onTestFinished = (cleanUp) => cleanUps.push(cleanUp);

export async function runTests() {
  let failed = 0;
  for (const { name, body } of tests) {
    try {
      await body();
    } catch (error) {
      failed++;
      print(`FAIL ${name}\n${error.message}\n${error.stack}\n`);
    }
    for (const cleanUp of cleanUps.splice(0)) await cleanUp();
  }
  print(`${tests.length - failed} passed, ${failed} failed`);
}
