import type {TokenStorage} from './types';

const KEY = 'session-token';

/** One token a tab. It survives a reload, and ends with the tab. */
export const tokenStorage: TokenStorage = {
  read: async () => sessionStorage.getItem(KEY),
  write: async token => sessionStorage.setItem(KEY, token),
  clear: async () => sessionStorage.removeItem(KEY),
};
