import { defineProject } from 'vitest/config';

export default defineProject({
  test: { name: 'client', isolate: false, testTimeout: 120_000, hookTimeout: 60_000 },
});
