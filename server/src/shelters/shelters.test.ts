import {afterAll, beforeAll, expect, test} from 'vitest';

import {createTestClock, startTestServer} from '../testing/index.ts';

const FIELDS = {
  name: 'Test hall',
  lat: 26.2,
  lon: 50.5,
  status: 'open',
  verified: false,
};

const clock = createTestClock();
let server, admin, member;
beforeAll(async () => {
  server = await startTestServer({clock});
  admin = await server.signInAdmin();
  member = await server.signIn();
});
afterAll(() => server.close());

const edit = async (shelter, changes) =>
  (await admin.put(`/admin/shelters/${shelter.id}`, {...shelter, ...changes}))
    .body;

test('a member receives nothing of a shelter that was never verified', async () => {
  const live = await member.connect();
  const heard = [];
  live.socket.onAny(event => heard.push(event));

  const {body: created} = await admin.post('/admin/shelters', FIELDS);
  const {id, version} = await edit(created, {status: 'full'});
  expect((await member.get('/shelters')).body.shelters).toEqual([]);
  expect((await admin.get('/admin/shelters')).body.shelters).toMatchObject([
    {id},
  ]);
  await admin.delete(`/admin/shelters/${id}?version=${version}`);

  await live.settle();
  expect(heard).toEqual([]);
});

test('verifying shows a shelter, and unverifying removes it by its id alone', async () => {
  const live = await member.connect();
  const {body: created} = await admin.post('/admin/shelters', FIELDS);
  clock.advance(5000);
  const verified = await edit(created, {verified: true});
  expect(Date.parse(verified.updatedAt)).toBe(clock());
  const shown = (await member.get('/shelters')).body;
  expect(shown.shelters).toEqual([verified]);

  const {id, version} = await edit(verified, {
    verified: false,
    name: 'Unchecked',
  });
  await live.settle();
  expect(live.received('shelter:update')).toEqual([verified]);
  expect(live.received('shelter:removed')).toEqual([{id, version}]);
  const gone = (await member.get('/shelters')).body;
  expect(gone.shelters).toEqual([]);
  expect(gone.version).toBeGreaterThan(shown.version);
});

test.each([
  [{lat: 50.5, lon: 26.2}, 'swapped'],
  [{lat: 95}, 'lat must be between'],
  [{lon: 505}, 'lon must be between'],
  [{lat: 0, lon: 0}, 'outside Bahrain'],
  [{lat: '26.2'}, 'lat:'],
  [{capacity: 2 ** 31}, 'capacity:'],
  [{capacity: 1.5}, 'capacity:'],
  [{status: 'busy'}, 'status:'],
])('%j is refused with its cause', async (changes, cause) => {
  const {status, body} = await admin.post('/admin/shelters', {
    ...FIELDS,
    ...changes,
  });
  expect([status, body.message]).toEqual([400, expect.stringContaining(cause)]);
});
