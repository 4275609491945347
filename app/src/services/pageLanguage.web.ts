export const setPageLanguage = (
  language: string,
  direction: 'ltr' | 'rtl',
): void => {
  document.documentElement.lang = language;
  document.documentElement.dir = direction;
};
