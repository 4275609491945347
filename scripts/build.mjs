// Builds the server's bundle and the browser app, each only if its sources have
// changed. `server` or `web` builds that one alone.
import {spawnSync} from 'node:child_process';
import {createHash} from 'node:crypto';
import {
  existsSync,
  readFileSync,
  readdirSync,
  statSync,
  writeFileSync,
} from 'node:fs';
import {createRequire} from 'node:module';
import {join, resolve} from 'node:path';
import {parseArgs} from 'node:util';

import {bundleServer} from './build-server.mjs';

const root = resolve(import.meta.dirname, '..');
const NOT_SOURCE =
  /^(\..*|node_modules|dist|ios|android|testing|.*\.test\..*|.*\.tsbuildinfo)$/;

const exportWebApp = () => {
  const app = join(root, 'app');
  const expo = createRequire(join(app, 'package.json')).resolve('expo/bin/cli');
  const {status, stdout, stderr} = spawnSync(
    process.execPath,
    [expo, 'export', '--platform', 'web'],
    {
      cwd: app,
      encoding: 'utf8',
      maxBuffer: Infinity,
      env: {...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1'},
    },
  );
  if (status === 0) return;
  console.error(`${stdout}${stderr}\nThe browser app could not be built.`);
  process.exit(1);
};

const SHARED_SOURCES = ['core/src', 'package-lock.json'];
const TARGETS = {
  server: {
    doing: 'Building the server…',
    sources: ['server/src', 'scripts/build-server.mjs'],
    output: 'server/dist',
    build: () => bundleServer(root),
  },
  web: {
    doing: 'Building the browser app, which takes up to a minute…',
    sources: ['app'],
    output: 'app/dist',
    build: exportWebApp,
  },
};

const filesIn = path =>
  statSync(join(root, path)).isDirectory()
    ? readdirSync(join(root, path))
        .filter(name => !NOT_SOURCE.test(name))
        .sort()
        .flatMap(name => filesIn(join(path, name)))
    : [path];

const fingerprint = sources => {
  const hash = createHash('sha256');
  for (const file of sources.flatMap(filesIn)) {
    hash.update(file).update(readFileSync(join(root, file)));
  }
  return hash.digest('hex');
};

const buildIfChanged = async ({doing, sources, output, build}) => {
  const stamp = join(root, output, '.built-from');
  const current = fingerprint([...SHARED_SOURCES, ...sources]);
  if (existsSync(stamp) && readFileSync(stamp, 'utf8') === current) return;
  // Not on stdout, where `npm pack` prints the name of the file it made.
  console.error(doing);
  await build();
  writeFileSync(stamp, current);
};

// npm runs `prepare` to pack and to install from git, which need the build, and
// also after installing the checkout's own dependencies, which does not.
const isInstallingCheckout = () =>
  process.env.npm_lifecycle_event === 'prepare' &&
  !['pack', 'publish'].includes(process.env.npm_command) &&
  resolve(process.env.npm_config_local_prefix ?? '') === root;

const {positionals} = parseArgs({allowPositionals: true});
if (!isInstallingCheckout()) {
  for (const [name, target] of Object.entries(TARGETS)) {
    if (positionals.length === 0 || positionals.includes(name)) {
      await buildIfChanged(target);
    }
  }
}
