import {phone} from 'src/testing/nativeMocks';

import {composeSms, dial, openLink} from './links';

test.each([
  ['+973 1722-1722', 'tel:+97317221722'],
  ['\u2066٩٩٩\u2069', 'tel:999'],
  ['*100#', 'tel:*100%23'],
])('%s is dialled as %s', async (number, url) => {
  expect(await dial(number)).toBe(true);
  expect(phone.links.opened).toEqual([url]);
});

test('text without digits is not dialled', async () => {
  expect(await dial('police')).toBe(false);
  expect(phone.links.opened).toEqual([]);
});

test('a message arrives whole, less any half emoji', async () => {
  const body = 'النجدة 🆘 me & you?\n100% #1+2';
  await composeSms(`${body}\ud83d`);
  const [, encoded] = /^sms:\?&body=([^&#\s]*)$/.exec(phone.links.opened[0]);
  expect(decodeURIComponent(encoded)).toBe(body);
});

test('a phone that cannot open it says so', async () => {
  phone.links.canOpen = false;
  expect(await dial('999')).toBe(false);
  expect(await composeSms('Help')).toBe(false);
  expect(await openLink('https://example.org')).toBe(false);
});
