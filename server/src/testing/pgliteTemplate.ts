import {hash} from 'node:crypto';
import {existsSync} from 'node:fs';
import {cp, readFile, rename, rm} from 'node:fs/promises';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

import {openPglite} from '../db/pglite.ts';
import {MIGRATIONS_FOLDER} from '../paths.ts';
import {temporaryFolder} from './services.ts';

/** Creating a PGlite database takes seconds, so tests copy a migrated one. */
export const createDataDir = async (): Promise<string> => {
  const inputs = await Promise.all(
    ['meta/_journal.json', '../package.json'].map(path =>
      readFile(join(MIGRATIONS_FOLDER, path), 'utf8'),
    ),
  );
  const key = hash('sha256', inputs.join()).slice(0, 16);
  const template = join(tmpdir(), `safety-template-${key}`);

  if (!existsSync(template)) {
    const draft = await temporaryFolder('draft');
    const database = await openPglite(draft);
    await database.migrate();
    await database.close();
    // Fails when another test process got there first.
    await rename(draft, template).catch(() => rm(draft, {recursive: true}));
  }

  const dataDir = await temporaryFolder('data');
  await cp(template, dataDir, {recursive: true});
  return dataDir;
};
