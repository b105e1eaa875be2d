import { defineProject } from 'vitest/config';

export default defineProject({
  // Each file has a server and a database of its own, so files can share loaded modules.
  test: { name: 'api', isolate: false, testTimeout: 60_000, hookTimeout: 60_000 },
});
