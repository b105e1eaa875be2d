import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';
import { LongFilesFirst } from './test/support/long-files-first.ts';
import { SecondTries } from './test/support/second-tries.ts';

// Each project compiles what it imports, and each of its workers loads that, so there are few. No
// test leaves state in a module, so files share the loaded ones.
export default defineConfig({
  test: {
    globalSetup: 'test/support/keep-databases.ts',
    // Workers often wait for the disk. Many more would use up a stock MySQL's 151 connections.
    maxWorkers: Math.min(availableParallelism() + 1, 8),
    sequence: { sequencer: LongFilesFirst },
    reporters: ['default', new SecondTries()],
    projects: [
      'test/*/vitest.config.ts',
      {
        test: {
          name: 'node',
          include: [
            '{domain,contract,server,app}/src/**/*.test.ts',
            'test/{api,client,pay,push,upgrade}/**/*.test.ts',
          ],
          isolate: false,
          testTimeout: 180_000,
          hookTimeout: 60_000,
        },
      },
    ],
  },
});
