import type {LockScreen} from '../types';

/** A browser has no lock screen. Phones have their own files. */
export const lockScreen: LockScreen = {set: async () => {}};
