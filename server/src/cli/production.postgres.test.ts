import {once} from 'node:events';
import {request} from 'node:http';
import {expect, it, onTestFinished} from 'vitest';

import {
  createClient,
  createStorage,
  freePort,
  isRedisInstalled,
  link,
  signIn,
  startRedis,
} from '../testing/index.ts';
import {startCommand} from '../testing/vitest/command.ts';
import {atOnce, newId, serverForTest} from '../testing/vitest/suite.ts';

it('grants and revokes the admin role on a running server', async () => {
  const server = await serverForTest();
  const amal = await server.signIn('Amal');
  const admin = (...args) =>
    startCommand(
      ['admin', ...args],
      {DATABASE_URL: server.storage.url},
      {ready: /Amal now has/},
    );
  const statusAsAdmin = async () =>
    (await amal.post('/admin/articles', '{')).status;

  expect(await statusAsAdmin()).toBe(403);
  await admin('grant', amal.id);
  await expect.poll(statusAsAdmin).toBe(400);
  await admin('revoke', amal.id);
  await expect.poll(statusAsAdmin).toBe(403);
  await expect(admin('grant', newId())).rejects.toThrow(
    'No account has the id',
  );
});

it('finishes a request that is under way when told to stop', async () => {
  const PORT = await freePort();
  const server = await startCommand(['serve'], {
    PORT,
    DATABASE_URL: (await createStorage()).url,
  });
  const headers = {'content-type': 'application/json', expect: '100-continue'};
  const slow = request(`http://127.0.0.1:${PORT}/auth/session`, {
    method: 'POST',
    headers,
    agent: false,
  });
  await once(slow, 'continue');

  const exited = server.end('SIGTERM');
  await expect.poll(server.output).toContain('stopping');
  const [response] = await once(slow.end('{"identityToken":"x"}'), 'response');

  expect(response.resume().statusCode).toBe(401);
  expect(await exited).toBe(0);
});

it.skipIf(!isRedisInstalled())(
  'runs several workers on one port, and replaces one that dies',
  async () => {
    const redis = await startRedis();
    onTestFinished(redis.stop);
    const PORT = await freePort();
    const url = `http://127.0.0.1:${PORT}`;
    const program = await startCommand(['trial'], {
      PORT,
      WORKERS: 2,
      LOG_LEVEL: 'info',
      DATABASE_URL: (await createStorage()).url,
      REDIS_URL: redis.url,
    });
    const workerIds = () =>
      [...program.output().matchAll(/"pid":(\d+).*Server listening/g)].map(
        ([, pid]) => Number(pid),
      );
    await expect.poll(workerIds).toHaveLength(2);

    process.kill(workerIds()[0], 'SIGKILL');
    await expect.poll(workerIds).toHaveLength(3);

    expect((await createClient(url).get('/health')).status).toBe(200);
    const [amal, badr] = await atOnce(2, () => signIn(url));
    await link(amal, badr);
    const sockets = await atOnce(4, () => badr.connect());
    const {body} = await amal.checkIn();
    for (const socket of sockets) {
      await expect
        .poll(() => socket.received('friend:status'))
        .toContainEqual(body);
    }
    expect(await program.end('SIGTERM')).toBe(0);
  },
);
