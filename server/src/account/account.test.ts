import {HOUR} from '@safety/core';
import {expect, it} from 'vitest';

import {
  atOnce,
  expectRefusal,
  newId,
  seenBy,
  useServer,
} from '../testing/vitest/suite.ts';

const logged = [];
const {server, family, passTime} = useServer({
  logStream: {write: line => logged.push(line)},
});

it('changes only the fields that are sent', async () => {
  const amal = await server.signIn('Amal');
  await amal.put('/profile', {newsPush: false});
  const {body} = await amal.put('/profile', {phoneShared: '٣٩٠٠ ١٢٣٤'});
  expect(body).toEqual({
    ...amal.profile,
    newsPush: false,
    phoneShared: '+97339001234',
  });
  expect((await amal.put('/profile', {})).body).toEqual(body);
});

it('tells friends of a new name, and of no other change', async () => {
  const [amal, badr] = await family('Amal', 'Badr');
  const before = await seenBy(badr, amal);
  const socket = await badr.connect();
  const displayName = '😀'.repeat(30);
  await amal.put('/profile', {displayName: 'Amal', newsPush: false});
  await amal.put('/profile', {displayName});
  await socket.settle();
  expect(socket.received('friend:status')).toEqual([
    {...before, displayName, version: before.version + 1},
  ]);
});

it('leaves nothing of a deleted person in any table, nor in the log', async () => {
  const [zahra, badr] = await family('Zahra Unique', 'Badr');
  await zahra.put('/profile', {
    phoneShared: '+97339990001',
    pushToken: 'push-unique',
  });
  await Promise.all([zahra.checkIn({region: 'Hawar'}), badr.checkIn()]);
  await passTime(2 * HOUR);
  await zahra.checkIn({region: 'Hawar', resolvesAlertId: newId()});
  await zahra.post('/alerts', {id: newId(), note: 'note-unique'});
  await badr.post('/alerts', {id: newId()});
  await zahra.post(`/friends/${badr.id}/nudges`);
  await zahra.post('/friends', {code: 'AAAAAA'});
  await zahra.post('/trial/receipts', {action: 'purchase'});
  const traces = [
    zahra.id,
    zahra.subject,
    'Zahra Unique',
    '39990001',
    'push-unique',
    'Hawar',
    'note-unique',
  ];
  const before = await server.dump();
  for (const trace of traces) expect(before).toContain(trace);
  const [zahras, badrs] = [await zahra.connect(), await badr.connect()];

  expect((await zahra.delete('/account')).status).toBe(204);

  const after = (await server.dump()) + logged.join('');
  for (const trace of [...traces, zahra.token])
    expect(after).not.toContain(trace);
  expectRefusal(await zahra.get('/profile'), 401, 'unauthorized');
  await expect.poll(() => zahras.socket.connected).toBe(false);
  await badrs.settle();
  const {friends, version} = (await badr.get('/friends')).body;
  expect(friends).toEqual([]);
  expect(badrs.received('friend:removed')).toEqual([
    {userId: zahra.id, version},
  ]);
  expect(badrs.received('alert:seen')).toMatchObject([{recipientCount: 0}]);
  expect((await server.signIn('Again', zahra.subject)).id).not.toBe(zahra.id);
});

it('deletes friends who leave together while still writing', async () => {
  const people = await atOnce(6, () => server.signIn());
  for (const [index, person] of people.entries()) {
    await server.link(person, ...people.slice(index + 1));
  }
  const writes = people.flatMap(person => [
    person.checkIn(),
    person.post('/alerts', {id: newId()}),
  ]);
  const deletions = await Promise.all(
    people.map(person => person.delete('/account')),
  );

  expect(deletions.map(({status}) => status)).toEqual(Array(6).fill(204));
  for (const {status} of await Promise.all(writes))
    expect([200, 401]).toContain(status);
  const stored = await server.dump();
  for (const {id} of people) expect(stored).not.toContain(id);
});

it('keeps the values of a failed query out of the log', async () => {
  const amal = await server.signIn();
  await server.db.execute(
    `alter table profiles add check (push_token <> 'push-refused')`,
  );
  const changes = {pushToken: 'push-refused', phoneShared: '+97339990002'};
  expectRefusal(await amal.put('/profile', changes), 503, 'unavailable');
  expect(logged.join('')).toContain('violates check constraint');
  expect(logged.join('')).not.toMatch(/push-refused|39990002/);
});
