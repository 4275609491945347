/** Rejects when the browser blocks it. A missing dialer goes unreported. */
export const openUrl = async (url: string): Promise<void> => {
  const {protocol} = new URL(url);
  if (protocol === 'tel:' || protocol === 'sms:') {
    // These go to another program, and the page stays.
    window.open(url, '_self');
    return;
  }
  if (protocol !== 'https:' && protocol !== 'http:') {
    throw new Error(`A page cannot open ${protocol} links.`);
  }
  // With `noopener` a blocked window could not be told from an open one.
  const tab = window.open(url, '_blank');
  if (!tab) throw new Error('The browser blocked the new tab.');
  tab.opener = null;
};
