import { defineProject } from 'vitest/config';

export default defineProject({ test: { name: 'pay', isolate: false, testTimeout: 60_000 } });
