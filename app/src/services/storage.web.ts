import type {KeyValueStorage} from './types';

// Each tab stands for one phone, so that two windows can be two people.
const belongsToTab = (key: string): boolean => key.startsWith('device:');

const areaFor = (key: string): Storage =>
  belongsToTab(key) ? sessionStorage : localStorage;

export const storage: KeyValueStorage = {
  getItem: async key => areaFor(key).getItem(key),
  setItem: async (key, value) => areaFor(key).setItem(key, value),
  removeItem: async key => areaFor(key).removeItem(key),
};
