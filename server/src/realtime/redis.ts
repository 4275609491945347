import {SECOND} from '@safety/core';
import {createAdapter} from '@socket.io/redis-streams-adapter';
import {setTimeout as sleep} from 'node:timers/promises';
import type {Logger} from 'pino';
import {createClient} from 'redis';
import type {Namespace} from 'socket.io';

import {SetupError} from '../setupError.ts';

const RECONNECT_MS = 250;
const HEARTBEAT = {type: 2};
const HEARTBEAT_MS = 10;

const createRedis = (url: string, shouldReconnect: () => boolean) =>
  createClient({
    url,
    // The adapter reads XREAD replies in their RESP2 shape.
    RESP: 2,
    // Events wait out an outage in the queue, rather than for 5 s.
    commandOptions: {timeout: undefined},
    commandsQueueMaxLength: 50_000,
    socket: {reconnectStrategy: () => shouldReconnect() && RECONNECT_MS},
  });

export type Redis = ReturnType<typeof createRedis>;

export const connectRedis = async (
  url: string,
  log: Logger,
): Promise<Redis> => {
  let started = false;
  let connected = false;
  const redis = createRedis(url, () => started);
  redis.on('ready', () => (connected = true));
  redis.on('error', (err: unknown) => {
    if (connected) log.error({err}, 'lost Redis, reconnecting');
    connected = false;
  });
  await redis.connect().catch((error: NodeJS.ErrnoException) => {
    throw new SetupError(
      `Cannot use Redis at REDIS_URL: ${error.message || error.code}`,
    );
  });
  started = true;
  return redis;
};

/** Sends what is queued first, unless Redis is away. */
export const closeRedis = async (redis: Redis): Promise<void> =>
  redis.isReady ? redis.close() : redis.destroy();

type Publisher = {doPublish: (message: unknown) => Promise<string>};

/**
 * The stock adapter delivers to this server's own sockets only once Redis has
 * answered. This one does not wait, so a Redis outage cannot hold up an alert.
 */
export const createRedisAdapter = (
  redis: Redis,
): ReturnType<typeof createAdapter> => {
  const create = createAdapter(redis, {
    onlyPlaintext: true,
    readCount: 1000,
    blockTimeInMs: SECOND,
  });
  // Socket.IO calls this with `new`, which an arrow function does not allow.
  return function (namespace: Namespace) {
    const adapter = create(namespace);
    const publisher = adapter as unknown as Publisher;
    const publish = publisher.doPublish.bind(adapter);
    publisher.doPublish = async message => {
      publish(message).catch(() => {});
      return '';
    };
    return adapter;
  };
};

type Reader = {
  publish: (message: typeof HEARTBEAT) => void;
  onRawMessage: (...entry: unknown[]) => void;
};

/**
 * Until it has read one entry the adapter asks only for "newer than now", and
 * misses whatever comes between two of its reads. This gives it that entry.
 */
export const findPlaceInStream = async ({
  adapter,
}: Namespace): Promise<void> => {
  const reader = adapter as unknown as Reader;
  const {onRawMessage} = reader;
  reader.onRawMessage = (...entry) => {
    reader.onRawMessage = onRawMessage;
    reader.onRawMessage(...entry);
  };
  while (reader.onRawMessage !== onRawMessage) {
    reader.publish(HEARTBEAT);
    await sleep(HEARTBEAT_MS);
  }
};
