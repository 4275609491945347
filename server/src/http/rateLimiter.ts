import {MINUTE} from '@safety/core';
import {LRUCache} from 'lru-cache';

import type {Clock} from '../context.ts';
import type {Redis} from '../realtime/redis.ts';

/** Counts one request. Returns 0 to allow it, or else the milliseconds to wait. */
export type RateLimiter = (key: string, perMinute: number) => number;

type Window = {count: number; endsAt: number};

const COUNT_IN_REDIS = `
  local count = redis.call('incr', KEYS[1])
  if count == 1 then redis.call('pexpire', KEYS[1], ${MINUTE}) end
  return {count, redis.call('pttl', KEYS[1])}`;

/**
 * Decides from memory, so no request waits for Redis or fails with it. The
 * count of all servers comes back from Redis in time for later requests.
 */
export const createRateLimiter = (clock: Clock, redis?: Redis): RateLimiter => {
  const windows = new LRUCache<string, Window>({max: 100_000});

  const share = async (client: Redis, key: string, window: Window) => {
    const [count, remainingMs] = (await client.eval(COUNT_IN_REDIS, {
      keys: [`requests:${key}`],
    })) as [number, number];
    if (count <= window.count) return;
    window.count = count;
    window.endsAt = clock() + remainingMs;
  };

  return (key, perMinute) => {
    const now = clock();
    let window = windows.get(key);
    // A window that ends over a minute away means that the clock was set back.
    if (!window || now >= window.endsAt || window.endsAt - now > MINUTE) {
      window = {count: 0, endsAt: now + MINUTE};
      windows.set(key, window);
    }
    if (window.count >= perMinute) return window.endsAt - now;
    window.count += 1;
    if (redis?.isReady) share(redis, key, window).catch(() => {});
    return 0;
  };
};
