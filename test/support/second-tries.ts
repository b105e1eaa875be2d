import type { Reporter, TestModule } from 'vitest/node';

/** A test that passes only when tried again has met a race, in itself or in the app, which must not go unseen. */
export class SecondTries implements Reporter {
  onTestRunEnd(modules: readonly TestModule[]) {
    for (const test of modules.flatMap(({ children }) => [...children.allTests('passed')]))
      for (const { stack, message } of test.result().errors ?? [])
        process.stderr.write(
          `\nPASSED ONLY ON A SECOND TRY: ${test.fullName}\n${stack ?? message}\n`,
        );
  }
}
