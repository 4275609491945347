import {toLatinDigits} from '@safety/core';

import {openUrl} from './openUrl';

/** False when it could not be opened. */
export const openLink = (url: string): Promise<boolean> =>
  openUrl(url).then(
    () => true,
    () => false,
  );

export const dial = async (number: string): Promise<boolean> => {
  const keys = toLatinDigits(number).replace(/[^\d+*#]/g, '');
  return /\d/.test(keys) && openLink(`tel:${keys.replaceAll('#', '%23')}`);
};

export const composeSms = async (body: string): Promise<boolean> => {
  // Half an emoji cannot be encoded.
  const text = body.replace(/[\ud800-\udfff]/gu, '');
  // iOS looks for `&body`, Android for `?` and a `body` parameter.
  return openLink(`sms:?&body=${encodeURIComponent(text)}`);
};
