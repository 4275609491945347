// Installs the package outside the checkout and uses its command: from
// `npm pack`, or with --git from this repository's last commit.
import assert from 'node:assert/strict';
import {execFileSync, spawnSync} from 'node:child_process';
import {rmSync, writeFileSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {pathToFileURL} from 'node:url';
import {tsImport} from 'tsx/esm/api';

const {
  createClient,
  freePort,
  isPostgresInstalled,
  signIn,
  startPostgres,
  startProgram,
  temporaryFolder,
} = await tsImport('../server/src/testing/index.ts', import.meta.url);

const root = resolve(import.meta.dirname, '..');
const folder = await temporaryFolder('package');
const command = join(folder, 'node_modules/.bin/safety-community');
const port = await freePort();
const url = `http://127.0.0.1:${port}`;
// None of the caller's settings, which might name a real database.
const options = {
  cwd: folder,
  env: {PATH: process.env.PATH, PORT: String(port)},
};

const npm = (args, cwd) =>
  execFileSync('npm', [...args, '--loglevel=error'], {
    cwd,
    encoding: 'utf8',
    stdio: ['ignore', 'pipe', 'inherit'],
  });

const install = fromGit => {
  const source = fromGit
    ? `git+${pathToFileURL(root)}`
    : join(
        folder,
        npm(['pack', '--pack-destination', folder], root)
          .trim()
          .split('\n')
          .at(-1),
      );
  writeFileSync(join(folder, 'package.json'), '{"private": true}');
  npm(['install', '--no-audit', '--no-fund', source], folder);
};

const whileRunning = async (subcommand, env, use) => {
  const program = await startProgram(command, [subcommand], /\bready\b/, {
    ...options,
    env: {...options.env, ...env},
  });
  const result = await use().catch(async error => {
    await program.end('SIGKILL');
    throw error;
  });
  assert.equal(await program.end('SIGTERM'), 0, program.output());
  return result;
};

const checkWebApp = async anyone => {
  const page = await anyone.get('/');
  const [, script] = /<script src="([^"]+)"/.exec(page.body);
  const bundle = (await anyone.get(script)).body;
  const assets = new Set(bundle.match(/(?<=")\/assets\/[^"]+\.\w+(?=")/g));
  assert.ok(assets.size > 0, 'the bundle names no font or picture');
  for (const asset of assets) {
    assert.equal((await anyone.get(asset)).status, 200, asset);
  }
};

const checkTrialAndAdmin = async () => {
  const person = await whileRunning('trial', {}, async () => {
    await checkWebApp(createClient(url));
    const member = await signIn(url, 'Packed');
    assert.equal((await member.checkIn()).body.status, 'safe');
    return member;
  });
  execFileSync(command, ['admin', 'grant', person.id], options);
  await whileRunning('trial', {}, async () => {
    assert.equal((await person.get('/profile')).body.role, 'admin');
    assert.equal((await person.get('/status')).body.status, 'safe');
  });
};

const checkProduction = async () => {
  const refused = spawnSync(command, ['serve'], {...options, encoding: 'utf8'});
  assert.match(refused.stderr, /DATABASE_URL is required/);
  assert.ok(
    isPostgresInstalled(),
    'Checking `serve` needs PostgreSQL installed',
  );

  const postgres = await startPostgres();
  await whileRunning('serve', {DATABASE_URL: postgres.url}, async () => {
    const anyone = createClient(url);
    assert.equal((await anyone.get('/health')).status, 200);
    assert.equal((await anyone.post('/trial/identity', {})).status, 404);
    assert.equal((await anyone.get('/')).status, 404);
  }).finally(postgres.stop);
};

try {
  install(process.argv.includes('--git'));
  await checkTrialAndAdmin();
  await checkProduction();
  console.log('The installed package runs trial, admin and serve.');
} finally {
  rmSync(folder, {recursive: true, force: true});
}
