import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: ['**/node_modules/**', 'mobile/**', 'dist/**'],
    // Far from the tests' lenders, so that any use of the server's own zone gives a wrong day.
    env: { TZ: 'Pacific/Honolulu' },
    globalSetup: 'scripts/test-setup.ts',
    // Time-outs only catch a hang. Speed is measured by the benchmarks.
    testTimeout: 120_000,
    hookTimeout: 120_000,
    expect: { poll: { timeout: 60_000 } },
  },
});
