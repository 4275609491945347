import {defineProject} from 'vitest/config';

export default defineProject({
  test: {
    name: 'server-pglite',
    include: ['src/**/*.test.ts'],
    exclude: ['**/*.postgres.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    expect: {poll: {timeout: 15_000}},
  },
});
