import {expect, it} from 'vitest';

import {lockPeople} from '../status/person.ts';
import {atOnce, useServer} from '../testing/vitest/suite.ts';

const {server} = useServer();

it('answers each of many people with their own check-in', async () => {
  const people = await atOnce(30, () => server.signIn());
  const replies = await Promise.all(
    people.map(person => person.checkIn({region: person.id})),
  );
  expect(replies.map(({body}) => [body.userId, body.checkIn.region])).toEqual(
    people.map(({id}) => [id, id]),
  );
});

it('lets others check in while one person is locked', async () => {
  const [locked, free] = await atOnce(2, () => server.signIn());
  let held;
  await server.context.transaction(async store => {
    await lockPeople(store, [locked.id]);
    held = locked.checkIn();
    expect((await free.checkIn()).status).toBe(200);
    // By now the held one has surely had its turn.
    expect((await free.checkIn()).status).toBe(200);
    expect((await locked.get('/status')).body.checkIn).toBeNull();
  });
  expect((await held).body.status).toBe('safe');
});
