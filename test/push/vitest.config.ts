import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'push', isolate: false, testTimeout: 60_000 } });
