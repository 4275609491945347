// Plain JavaScript, so that scripts can import it without a TypeScript loader.
import {existsSync, readdirSync} from 'node:fs';
import {delimiter, join} from 'node:path';

// Debian keeps PostgreSQL's server programs off the PATH.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';

const folderOf = program => {
  const debian = existsSync(DEBIAN_POSTGRES)
    ? readdirSync(DEBIAN_POSTGRES)
        .sort((a, b) => Number(b) - Number(a))
        .map(version => join(DEBIAN_POSTGRES, version, 'bin'))
    : [];
  return [...debian, ...(process.env.PATH ?? '').split(delimiter)].find(
    folder => existsSync(join(folder, program)),
  );
};

export const postgresProgram = name => join(folderOf('initdb') ?? '', name);
export const isPostgresInstalled = () => folderOf('initdb') !== undefined;
export const isRedisInstalled = () => folderOf('redis-server') !== undefined;
