import {LIMITS} from '@safety/core';
import {afterAll, beforeAll, expect, test} from 'vitest';

import {createTestClock, startTestServer} from '../testing/index.ts';

const FIELDS = {
  title: 'Title',
  body: 'Body',
  source: 'Source',
  urgency: 'normal',
};

const clock = createTestClock();
let server, admin, member;
beforeAll(async () => {
  server = await startTestServer({clock});
  admin = await server.signInAdmin();
  member = await server.signIn();
});
afterAll(() => server.close());

const publish = async (changes, by = admin) =>
  (await by.post('/admin/articles', {...FIELDS, ...changes})).body;
const correct = async (article, changes) =>
  (await admin.put(`/admin/articles/${article.id}`, {...article, ...changes}))
    .body;

test('a correction is dated, and is news again only when it turns breaking', async () => {
  const live = await member.connect();
  const published = await publish();
  clock.advance(60_000);
  const corrected = await correct(published, {body: 'Better'});
  const raised = await correct(corrected, {urgency: 'breaking'});
  const reworded = await correct(raised, {title: 'Clearer'});

  await live.settle();
  expect(live.received('article:new')).toEqual([published, raised]);
  expect(live.received('article:update')).toEqual([corrected, reworded]);
  expect(published).toMatchObject({correctedAt: null, verifiedBy: admin.id});
  expect(corrected.publishedAt).toBe(published.publishedAt);
  expect(Date.parse(corrected.correctedAt)).toBe(clock());
});

test('withdrawing an article keeps its thread, unattached', async () => {
  const {id, version} = await publish();
  const attach = () =>
    admin.post('/admin/threads', {title: 'Talk', articleId: id});
  const {body: thread} = await attach();
  await admin.post('/admin/threads', {title: 'Unrelated'});
  expect((await member.get(`/threads?articleId=${id}`)).body.threads).toEqual([
    thread,
  ]);

  const live = await member.connect();
  await admin.delete(`/admin/articles/${id}?version=${version}`);
  await live.settle();
  expect((await member.get(`/articles/${id}`)).status).toBe(404);
  expect(live.received('thread:update')).toMatchObject([
    {id: thread.id, articleId: null},
  ]);
  expect((await attach()).body.code).toBe('article_missing');
});

test('the longest body fits, whatever its script', async () => {
  const body = '🙂'.repeat(LIMITS.articleBodyLength);
  expect((await publish({body})).body).toBe(body);
  expect((await publish({body: `${body}!`})).message).toContain(
    'body: must be at most',
  );
});

test('news stays when its admin deletes their account', async () => {
  const leaver = await server.signInAdmin();
  const {id} = await publish({}, leaver);
  await leaver.delete('/account');
  expect((await member.get(`/articles/${id}`)).body).toMatchObject({
    id,
    verifiedBy: null,
  });
});
