/** Search words for countries, beside their generated names. Model-written. */
export const COUNTRIES_ALSO_CALLED: Record<string, string[]> = {
  AE: ['UAE'],
  CI: ['Ivory Coast'],
  CZ: ['Czech Republic'],
  GB: ['UK', 'Britain', 'England', 'Scotland', 'Wales', 'بريطانيا', 'إنجلترا'],
  NL: ['Holland'],
  SA: ['KSA', 'السعودية'],
  SY: ['سورية'],
  TR: ['Turkey'],
  US: ['USA', 'America', 'أمريكا'],
};
