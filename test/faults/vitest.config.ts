import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'faults',
    globalSetup: './build-server.ts',
    isolate: false,
    testTimeout: 180_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
