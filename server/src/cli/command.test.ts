import {rm} from 'node:fs/promises';
import {expect, it, onTestFinished} from 'vitest';

import {createStorage, freePort, link, signIn} from '../testing/index.ts';
import {startCommand} from '../testing/vitest/command.ts';
import {alertsOf, newId} from '../testing/vitest/suite.ts';

const TRIAL = ['trial', '--no-samples'];
const DIE_BEFORE_EMIT = new URL(
  '../testing/vitest/dieBeforeEmit.js',
  import.meta.url,
).href;

const freshSettings = async () => {
  const {url, dataDir} = await createStorage();
  if (dataDir) onTestFinished(() => rm(dataDir, {recursive: true}));
  const PORT = await freePort();
  const env = url ? {PORT, DATABASE_URL: url} : {PORT, DATA_DIR: dataDir};
  return {env, url: `http://127.0.0.1:${PORT}`};
};

it('delivers an alert once when the server is killed between commit and emit', async () => {
  const {env, url} = await freshSettings();
  const doomed = await startCommand(TRIAL, env, {preload: [DIE_BEFORE_EMIT]});
  const [amal, badr] = [await signIn(url), await signIn(url)];
  await link(amal, badr);
  const before = await badr.connect();
  const id = newId();

  await expect(amal.post('/alerts', {id})).rejects.toThrow('fetch failed');
  await doomed.end('SIGKILL');
  expect(before.received('alert:new')).toEqual([]);

  await startCommand(TRIAL, env);
  const after = await badr.connect();
  await expect.poll(() => after.received('alert:new')[0]?.id).toBe(id);
  // The sender never had a reply, and tries again.
  expect((await amal.post('/alerts', {id})).status).toBe(200);
  expect(await alertsOf(badr)).toMatchObject([{id}]);
});

it('refuses a second trial on the same folder or port, and stops cleanly', async () => {
  const {env, url} = await freshSettings();
  const first = await startCommand(TRIAL, env);
  expect(first.output()).toContain(`http://localhost:${env.PORT}`);
  await expect(startCommand(TRIAL, env)).rejects.toThrow(
    env.DATA_DIR
      ? `Another trial is already using ${env.DATA_DIR}`
      : 'Set PORT to a free one',
  );
  await (await signIn(url)).connect();
  expect(await first.end('SIGINT')).toBe(0);
});

it('explains a wrong command, and a database that cannot be reached', async () => {
  await expect(startCommand(['trial', '--lna'], {})).rejects.toThrow(
    /--lna.*Usage/s,
  );
  const DATABASE_URL = `postgres://safety@127.0.0.1:${await freePort()}/safety`;
  await expect(startCommand(['serve'], {DATABASE_URL})).rejects.toThrow(
    'Cannot use the database at DATABASE_URL: connect ECONNREFUSED',
  );
});
