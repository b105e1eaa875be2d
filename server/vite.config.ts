import { defineConfig } from 'vite';

export default defineConfig({
  build: { ssr: 'src/main.ts', target: 'node20' },
  // Node keeps memory for each module that it has loaded, and these libraries have hundreds.
  ssr: { noExternal: [/^@attendance\//, 'drizzle-orm', 'zod'] },
});
