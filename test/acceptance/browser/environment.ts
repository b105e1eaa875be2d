import type { Environment } from 'vitest/runtime';

/** Node, with a list of what to close when the worker ends. Nothing else in Vitest outlives a file. */
export default {
  name: 'chromium',
  viteEnvironment: 'ssr',
  setup(global) {
    global.closeWithWorker = [];
    return { teardown: () => Promise.all(global.closeWithWorker.map((close) => close())) };
  },
} satisfies Environment;
