import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

// `.test.ts` files run here, in Node. `.test.tsx` files need React Native and run under Jest.
export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('./src', import.meta.url)) } },
  test: {
    testTimeout: 60_000,
    hookTimeout: 60_000,
    projects: [
      { extends: true, test: { name: 'unit', include: ['{packages,src}/**/*.test.ts'] } },
      {
        extends: true,
        test: {
          name: 'server',
          include: ['server/**/*.test.ts'],
          globalSetup: 'server/test/build-first.mjs',
        },
      },
    ],
  },
});
