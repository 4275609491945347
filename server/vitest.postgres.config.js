import {defineProject} from 'vitest/config';

// Files named *.postgres.test.ts run only here; *.pglite.test.ts never do.
export default defineProject({
  test: {
    name: 'server-postgres',
    include: ['src/**/*.test.ts'],
    exclude: ['**/*.pglite.test.ts'],
    globalSetup: './src/testing/vitest/startSharedPostgres.js',
    setupFiles: './src/testing/vitest/useSharedPostgres.js',
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 15_000}},
  },
});
