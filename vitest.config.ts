import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    projects: [
      {
        test: {
          name: 'unit',
          include: ['{domain,contract,server,app}/src/**/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      'test/*/vitest.config.ts',
    ],
  },
});
