import type {SystemCheck} from './types';

export const readSystemChecks = async (): Promise<SystemCheck[]> => [];

/** A page cannot open the browser's settings. */
export const openAppSettings: (() => Promise<void>) | null = null;
