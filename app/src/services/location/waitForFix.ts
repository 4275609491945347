import {SECOND} from '@safety/core';

export const FIX_TIMEOUT = 5 * SECOND;

export type FixResult =
  {latitude: number; longitude: number} | 'denied' | 'no_fix';

/** A fix that fails, or comes after the time is up, is dropped. */
export const waitForFix = (fix: Promise<FixResult>): Promise<FixResult> =>
  new Promise(resolve => {
    const timer = setTimeout(() => resolve('no_fix'), FIX_TIMEOUT);
    void fix
      .then(resolve, () => resolve('no_fix'))
      .finally(() => clearTimeout(timer));
  });
