import {fileURLToPath} from 'node:url';

// This file and the bundle in dist/ lie at the same depth, so both find these.
const fromHere = (path: string): string =>
  fileURLToPath(new URL(path, import.meta.url));

export const MIGRATIONS_FOLDER = fromHere('../migrations');
export const WEB_EXPORT_FOLDER = fromHere('../../app/dist');
