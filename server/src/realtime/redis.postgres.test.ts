import {createServer} from 'node:http';
import {setTimeout as sleep} from 'node:timers/promises';
import {expect, it, onTestFinished, vi} from 'vitest';

import {createLog} from '../log.ts';
import {isRedisInstalled, startRedis} from '../testing/index.ts';
import {closeRealtime, createRealtime} from './realtime.ts';
import {closeRedis, connectRedis, findPlaceInStream} from './redis.ts';

it.skipIf(!isRedisInstalled())(
  'reads an event that comes between two reads of a quiet stream',
  async () => {
    const service = await startRedis();
    const redis = await connectRedis(service.url, createLog('silent'));
    const realtime = createRealtime(createServer(), redis, () => true);
    onTestFinished(async () => {
      await closeRealtime(realtime);
      await closeRedis(redis);
      await service.stop();
    });
    await findPlaceInStream(realtime.io.sockets);
    const read = vi.spyOn(realtime.io.sockets.adapter, 'onRawMessage');

    let reader;
    while (!reader) {
      await sleep(10);
      reader = (await redis.clientList()).find(({flags}) => flags === 'b');
    }
    // Ends the read under way and adds the entry, with no room for another read.
    await redis
      .multi()
      .addCommand(['CLIENT', 'UNBLOCK', String(reader.id)])
      .xAdd('socket.io', '*', {nsp: '/', uid: 'other', type: '2'})
      .exec();

    await expect
      .poll(() => read.mock.calls.map(([{uid}]) => uid))
      .toContain('other');
  },
);
