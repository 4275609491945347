/**
 * Phones need nothing here. The app config pins the native root left to
 * right, so the root view's `direction` style alone decides, with no restart.
 */
export const setPageLanguage = (
  _language: string,
  _direction: 'ltr' | 'rtl',
): void => {};
