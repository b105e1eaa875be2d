import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/detox/scenarios.check.ts'],
    env: { DETOX_CONFIG_PATH: `${import.meta.dirname}/detox.config.cjs` },
    hookTimeout: 600_000,
    testTimeout: 600_000,
  },
});
