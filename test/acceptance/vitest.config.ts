import { defineProject } from 'vitest/config';

export default defineProject({
  test: {
    name: 'acceptance',
    globalSetup: './browser/build-app.ts',
    environment: './browser/environment.ts',
    isolate: false,
    retry: 1,
    testTimeout: 180_000,
    hookTimeout: 60_000,
    expect: { poll: { timeout: 15_000 } },
  },
});
