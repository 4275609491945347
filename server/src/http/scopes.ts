import {LIMITS} from '@safety/core';
import type {
  FastifyBaseLogger,
  FastifyInstance,
  FastifyRequest,
  RawReplyDefaultExpression,
  RawRequestDefaultExpression,
  RawServerDefault,
} from 'fastify';
import type {ZodTypeProvider} from 'fastify-type-provider-zod';
import {z} from 'zod';

import {type Account, type Sessions, hashToken} from '../auth/sessions.ts';
import type {RateLimiter} from './rateLimiter.ts';
import {createReadQueue} from './reads.ts';
import {Refusal, unauthorized} from './refusal.ts';

declare module 'fastify' {
  interface FastifyRequest {
    /** Set on `member` and `admin` routes only. */
    account: Account;
  }
  interface FastifyContextConfig {
    /** Exempt from the general request limits. */
    unlimited?: boolean;
  }
}

export type Routes = FastifyInstance<
  RawServerDefault,
  RawRequestDefaultExpression,
  RawReplyDefaultExpression,
  FastifyBaseLogger,
  ZodTypeProvider
>;

/** Where a route is added decides who may call it. Paths are written in full. */
export type Scopes = {anyone: Routes; member: Routes; admin: Routes};

/** The `response` schema of a route that answers with nothing. */
export const NO_CONTENT = {204: z.undefined()};

type Guard = (request: FastifyRequest) => Promise<void>;

/** Guards run at `onRequest`, before the body is read. */
const guardedScope = async (
  app: FastifyInstance,
  guard: Guard,
  security: Record<string, string[]>[],
): Promise<{routes: Routes}> => {
  let routes!: Routes;
  await app.register(async scope => {
    scope.addHook('onRequest', guard);
    scope.addHook('onRoute', route => {
      route.schema = {...route.schema, security};
    });
    routes = scope.withTypeProvider<ZodTypeProvider>();
  });
  // Wrapped, because a Fastify instance is itself a thenable.
  return {routes};
};

export const createScopes = async (
  app: FastifyInstance,
  sessions: Sessions,
  limiter: RateLimiter,
): Promise<Scopes> => {
  const limit = (key: string, perMinute: number) => {
    const waitMs = limiter(key, perMinute);
    if (waitMs > 0) {
      throw new Refusal(429, 'rate_limited', 'Too many requests', waitMs);
    }
  };

  const admitAnyone: Guard = async ({ip, routeOptions}) => {
    if (routeOptions.config.unlimited) return;
    limit(ip, LIMITS.requestsPerAddressMinute);
  };

  const admitMember: Guard = async request => {
    const token = /^Bearer (.+)$/i.exec(request.headers.authorization ?? '');
    const account = token?.[1] && (await sessions.find(hashToken(token[1])));
    if (!account) {
      limit(request.ip, LIMITS.requestsPerAddressMinute);
      throw unauthorized();
    }
    request.account = account;
    if (request.routeOptions.config.unlimited) return;
    limit(account.userId, LIMITS.requestsPerAccountMinute);
  };

  const admitAdmin: Guard = async request => {
    await admitMember(request);
    if (request.account.role !== 'admin') {
      throw new Refusal(403, 'forbidden', 'Only an admin may do this');
    }
  };

  app.decorateRequest('account');
  const signedIn = [{session: []}];
  const scopes = {
    anyone: (await guardedScope(app, admitAnyone, [])).routes,
    member: (await guardedScope(app, admitMember, signedIn)).routes,
    admin: (await guardedScope(app, admitAdmin, signedIn)).routes,
  };
  scopes.member.addHook('onRoute', createReadQueue());
  return scopes;
};
