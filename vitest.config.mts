import { defineConfig } from 'vitest/config';

// Screen tests (*.test.tsx) run under Jest, and browser tests (*.spec.ts) under Playwright.
export default defineConfig({
  test: {
    include: ['{packages,apps,dev,test}/**/*.test.ts'],
    setupFiles: ['test/setup-property-tests.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
