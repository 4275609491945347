import type {Person} from '../server/src/testing/index.ts';
import {type Phone, expect, test} from './support/fixtures.ts';

const bannerOn = (phone: Phone) => phone.text(/A tip removes this banner/);
const isAdFree = async (person: Person) =>
  (await person.get('/profile')).body.adFree;

const tipFromMore = async (phone: Phone, answer = 'Tip for free') => {
  await phone.goTo('More');
  await phone.button(/^Leave a tip/).click();
  await expect(phone.text(/^Nothing is charged/)).toBeVisible();
  await phone.button(answer).click();
};

test('the banner is on Home and Map only, and clear of the Emergency button', async ({
  world,
}) => {
  const me = await world.server.signIn();
  const friend = await world.server.signIn();
  await world.server.link(me, friend);
  const phone = await world.open(me);
  const banner = await bannerOn(phone).boundingBox();
  const emergency = await phone.button(/^Emergency/).boundingBox();
  expect(banner.y - emergency.y - emergency.height).toBeGreaterThan(48);

  for (const [tab, banners] of Object.entries({
    Map: 1,
    Friends: 0,
    More: 0,
    Guides: 0,
  })) {
    await phone.goTo(tab);
    await expect(
      phone.page.getByRole('tab', {name: tab, selected: true}),
    ).toBeVisible();
    await expect(bannerOn(phone)).toHaveCount(banners);
  }
  await phone.button(/^First aid/).click();
  await expect(phone.button('Clear ticks')).toBeVisible();
  await expect(bannerOn(phone)).toHaveCount(0);

  await phone.button('Back').click();
  await phone.goTo('Home');
  await friend.post('/alerts', {id: crypto.randomUUID()});
  await expect(phone.button('Mark seen')).toBeVisible();
  await expect(bannerOn(phone)).toHaveCount(0);
});

test('a tip removes the banner for good, on another phone too', async ({
  world,
}) => {
  const me = await world.server.signIn();
  const phone = await world.open(me);
  await phone.button('Tip').click();
  await phone.button('Tip for free').click();
  await expect(phone.text('Thank you. The banner is gone.')).toBeVisible();
  await expect(bannerOn(phone)).toHaveCount(0);
  expect(await isAdFree(me)).toBe(true);

  const other = await world.open(me);
  await other.goTo('More');
  await expect(other.text('Thank you for your tip')).toBeVisible();
  await other.goTo('Home');
  await expect(other.button(/^Emergency/)).toBeVisible();
  await expect(bannerOn(other)).toHaveCount(0);
});

test('a cancelled, failed or refused tip changes nothing', async ({world}) => {
  const me = await world.server.signIn();
  const stranger = await world.server.signIn();
  const phone = await world.open(me);
  await tipFromMore(phone, 'Cancel');

  await phone.page.route('**/trial/receipts', route => route.abort(), {
    times: 1,
  });
  await tipFromMore(phone);
  await expect(phone.text(/^Cannot reach the server/)).toBeVisible();

  const {body: notMine} = await stranger.post('/trial/receipts', {
    action: 'purchase',
  });
  await phone.page.route('**/tips', route =>
    route.continue({postData: notMine}),
  );
  await tipFromMore(phone);
  await expect(phone.text(/^The tip could not be verified/)).toBeVisible();

  expect(await isAdFree(me)).toBe(false);
  await phone.goTo('Home');
  await expect(bannerOn(phone)).toBeVisible();
});

test('restoring finds nothing at first, then a tip that never reached the server', async ({
  world,
}) => {
  const me = await world.server.signIn();
  const phone = await world.open(me);
  await phone.goTo('More');
  await phone.button('Restore purchases').click();
  await expect(phone.text('This account has no tip to restore.')).toBeVisible();

  await phone.page.route('**/tips', route => route.abort(), {times: 1});
  await tipFromMore(phone);
  await expect(phone.text(/^Cannot reach the server/)).toBeVisible();
  expect(await isAdFree(me)).toBe(false);

  await phone.button('Restore purchases').click();
  await expect(phone.text('Thank you for your tip')).toBeVisible();
  expect(await isAdFree(me)).toBe(true);
});

test('a server that takes no tips gets neither rows nor banner', async ({
  world,
}) => {
  const phone = await world.open(await world.server.signIn(), {
    prepare: page =>
      page.route('**/capabilities', async route =>
        route.fulfill({
          response: await route.fetch(),
          json: {tips: false, trial: null},
        }),
      ),
  });
  await expect.poll(phone.storage).toMatch(/tips\\*":false/);
  await phone.goTo('More');
  await expect(phone.button(/^Display name/)).toBeVisible();
  await expect(phone.button(/^(Leave a tip|Restore)/)).toHaveCount(0);
  await phone.goTo('Home');
  await expect(phone.button(/^Emergency/)).toBeVisible();
  await expect(bannerOn(phone)).toHaveCount(0);
  await phone.page.unrouteAll({behavior: 'wait'});
});
