import {createRequire} from 'node:module';

// The app's package is CommonJS to Node, so its files cannot be imported.
const load = createRequire(import.meta.url);

export const strings = {
  en: load('../../app/src/i18n/en/index.ts').en,
  ar: load('../../app/src/i18n/ar/index.ts').ar,
};
