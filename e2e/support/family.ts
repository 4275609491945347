import {MINUTE, toIsoTime} from '@safety/core';

import type {Person} from '../../server/src/testing/index.ts';
import type {World} from './fixtures.ts';

/** Two people who are friends. */
export const linkedPair = async ({
  server,
}: World): Promise<[Person, Person]> => {
  const sender = await server.signIn('Sample A');
  const watcher = await server.signIn('Sample B');
  await server.link(sender, watcher);
  return [sender, watcher];
};

const NAMES = {
  en: ['One', 'Two', 'Three', 'Four', 'Five', 'Six', 'Seven'].map(
    n => `Sample ${n}`,
  ),
  ar: [
    'مثال أول',
    'مثال ثانٍ',
    'Sample Three',
    'مثال رابع',
    'مثال خامس',
    'مثال سادس',
    'مثال سابع',
  ],
};

/** Me, and seven friends who between them are in every status. */
export const sampleFamily = async (
  {server, clock}: World,
  language: keyof typeof NAMES = 'en',
): Promise<{me: Person; friends: Person[]}> => {
  const me = await server.signIn(language === 'ar' ? 'مثال' : 'Sample');
  const friends = await Promise.all(
    NAMES[language].map(name => server.signIn(name)),
  );
  await server.link(me, ...friends);

  const ago = (minutes: number) => toIsoTime(clock() - minutes * MINUTE);
  const checkIns = [
    {region: 'Sitra', tappedAt: ago(30)},
    {
      region: 'Riffa',
      tappedAt: ago(190),
      durationMinutes: 180,
      reason: 'low_battery',
    },
    {region: 'Manama', tappedAt: ago(42)},
    {region: 'Isa Town', tappedAt: ago(5), durationMinutes: 360},
    {
      region: 'Dubai',
      countryCode: 'AE',
      tappedAt: ago(72),
      durationMinutes: 1440,
    },
    {region: 'Hidd', tappedAt: ago(130), durationMinutes: 480, mode: 'sleep'},
  ] as const;
  await Promise.all(
    checkIns.map((fields, index) => friends[index].checkIn(fields)),
  );
  await me.checkIn({
    region: 'Muharraq',
    tappedAt: ago(19),
    durationMinutes: 180,
  });

  const id = crypto.randomUUID();
  await friends[0].post('/alerts', {id, note: 'Sample note', tappedAt: ago(2)});
  await me.post(`/alerts/${id}/seen`);
  return {me, friends};
};
