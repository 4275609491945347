import {parsePhoneNumberFromString} from 'libphonenumber-js/min';

import {stripInvisible} from './text.ts';

/**
 * A number as people type it, in E.164 form; null if it cannot be dialled.
 * One without a country code is read as Bahraini.
 */
export const parsePhone = (typed: string): string | null => {
  const phone = parsePhoneNumberFromString(stripInvisible(typed).trim(), {
    defaultCountry: 'BH',
    extract: false,
  });
  return phone?.isPossible() && !phone.ext ? phone.number : null;
};
