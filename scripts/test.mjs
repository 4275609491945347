// Runs every check in turn, and names those that this machine cannot run.
import {spawnSync} from 'node:child_process';
import {fileURLToPath} from 'node:url';

import {chromiumPath} from '../e2e/support/chromium.js';
import {
  isPostgresInstalled,
  isRedisInstalled,
} from '../server/src/testing/installed.js';

const hasPostgres = isPostgresInstalled();

const leftOut = [
  !hasPostgres &&
    'The server suite on PostgreSQL, races included: apt-get install postgresql',
  !isRedisInstalled() &&
    'The tests of several servers: apt-get install redis-server',
  !chromiumPath &&
    'The browser tests: apt-get install chromium, or set CHROMIUM_PATH',
].filter(Boolean);

const steps = [
  ['Lint', 'npm run --silent lint'],
  ['Types', 'npm run --silent types'],
  ['Core', 'vitest run --project core'],
  ['Server on PGlite', 'vitest run --project server-pglite'],
  hasPostgres && [
    'Server on PostgreSQL',
    'vitest run --project server-postgres',
  ],
  ['App against the server, without screens', 'vitest run --project headless'],
  ['App under the iOS and Android presets', 'npm test --silent -w app'],
  chromiumPath && ['Browser', 'node scripts/build.mjs web && playwright test'],
].filter(Boolean);

const passes = ([name, command]) => {
  console.log(`\n== ${name}`);
  const cwd = fileURLToPath(new URL('..', import.meta.url));
  return spawnSync(command, {cwd, shell: true, stdio: 'inherit'}).status === 0;
};

const failed = steps.filter(step => !passes(step));

console.log();
for (const what of leftOut) console.log(`Left out. ${what}`);
for (const [name] of failed) console.log(`Failed: ${name}`);
console.log(
  `suites: ${steps.length - failed.length} passed, ${failed.length} failed`,
);

const isIncomplete = process.env.CI === 'true' && leftOut.length > 0;
process.exit(failed.length > 0 || isIncomplete ? 1 : 0);
