import type {
  FastifyReply,
  FastifyRequest,
  RouteOptions as Route,
} from 'fastify';
import fastq from 'fastq';
import {LRUCache} from 'lru-cache';
import {promisify} from 'node:util';
import {gzip} from 'node:zlib';

import {batched} from '../batch.ts';
import {unavailable} from './refusal.ts';

declare module 'fastify' {
  interface FastifyContextConfig {
    /** The reply depends on the URL alone, so callers may share one. */
    sameForEveryone?: boolean;
  }
}

type Read = () => unknown;
type Handler = (
  request: FastifyRequest,
  reply: FastifyReply,
) => Promise<unknown>;
type Encoded = {json: string; gzipped: Buffer};

// Half of the default pool, which leaves the other half to writes.
const READS_AT_ONCE = 5;
const MAX_WAITING = 20_000;
const SHARED_READ_PAUSE_MS = 200;

const compress = promisify(gzip);

const acceptsGzip = ({headers}: FastifyRequest): boolean =>
  /(^|,) *gzip *(,|$)/.test(headers['accept-encoding'] ?? '');

/**
 * Returns an `onRoute` hook that makes GETs wait their turn. When everyone
 * refetches at once, alerts and check-ins then pass the queue, and find a free
 * database connection and a quick event loop.
 */
export const createReadQueue = (): ((route: Route) => void) => {
  const queue = fastq.promise(async (read: Read) => read(), READS_AT_ONCE);
  const shared = new LRUCache<string, (read: Read) => Promise<Encoded>>({
    max: 500,
  });

  let waiting = 0;

  const readOnceForAll = async (reads: Read[]): Promise<Encoded[]> => {
    const json = JSON.stringify(await queue.unshift(reads[0]!));
    const encoded = {json, gzipped: await compress(json)};
    return reads.map(() => encoded);
  };

  // Not a cache: a caller gets only a read that began after the call came in.
  const share =
    (handler: Handler): Handler =>
    async (request, reply) => {
      const join =
        shared.get(request.url) ??
        batched(readOnceForAll, {pauseMs: SHARED_READ_PAUSE_MS});
      shared.set(request.url, join);
      const {json, gzipped} = await join(() => handler(request, reply));
      reply.type('application/json; charset=utf-8');
      if (!acceptsGzip(request)) return json;
      reply.header('content-encoding', 'gzip');
      return gzipped;
    };

  const enqueue =
    (handler: Handler): Handler =>
    (request, reply) =>
      queue.push(() => {
        // The caller gave up waiting, and will ask again.
        if (request.socket.destroyed) return void reply.hijack();
        return handler(request, reply);
      });

  return route => {
    if (route.method !== 'GET') return;
    const wrap = route.config?.sameForEveryone ? share : enqueue;
    const handler = wrap(route.handler as Handler);
    route.handler = async (request, reply) => {
      if (waiting >= MAX_WAITING) throw unavailable();
      waiting += 1;
      return handler(request, reply).finally(() => (waiting -= 1));
    };
  };
};
