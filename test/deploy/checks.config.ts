import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/deploy/*.check.ts'],
    globalSetup: 'test/faults/build-server.ts',
    testTimeout: 400_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 120_000 } },
  },
});
