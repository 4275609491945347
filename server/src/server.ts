import type {FastifyInstance} from 'fastify';
import type {AddressInfo} from 'node:net';
import type {Logger} from 'pino';

import {addCommunityRoutes, handleCommunityEvents} from './admin/index.ts';
import type {IdentityProvider} from './auth/identity.ts';
import {addAuthRoutes} from './auth/routes.ts';
import {createSessions} from './auth/sessions.ts';
import type {Clock, Context} from './context.ts';
import {type Storage, openDatabase, prepareDatabase} from './db/open.ts';
import {createApp} from './http/app.ts';
import {createRateLimiter} from './http/rateLimiter.ts';
import {createScopes} from './http/scopes.ts';
import {addServiceRoutes} from './operations/routes.ts';
import {acceptConnections} from './realtime/connections.ts';
import {createRealtime} from './realtime/realtime.ts';
import {connectRedis} from './realtime/redis.ts';
import {createTrialIssuer} from './trial/issuer.ts';
import {addTrialRoutes} from './trial/routes.ts';
import {SAMPLE_SIGN_INS, addSamples} from './trial/samples.ts';
import {guardTrial, hasLoopbackHost, serveWebApp} from './trial/web.ts';

export type ServerOptions = {
  storage: Storage;
  host: string;
  port: number;
  log: Logger;
  clock?: Clock;
  redisUrl?: string;
  trustedProxies?: string[];
  providers?: IdentityProvider[];
  /** Left out, this is a production server. */
  trial?: {samples: boolean; lan?: boolean; webRoot?: string};
};

export type RunningServer = {
  app: FastifyInstance;
  context: Context;
  port: number;
  close: () => Promise<void>;
};

export const startServer = async (
  options: ServerOptions,
): Promise<RunningServer> => {
  const {log, trial, clock = Date.now} = options;
  const database = await openDatabase(options.storage, log);
  await prepareDatabase(database, trial ? 'trial' : 'production');
  const redis = options.redisUrl
    ? await connectRedis(options.redisUrl, log)
    : undefined;
  const admits = trial && !trial.lan ? hasLoopbackHost : () => true;
  const realtime = createRealtime(redis, admits);
  const sessions = await createSessions(database);
  const context: Context = {...database, clock, log, realtime, sessions};
  const app = await createApp(clock, log, options.trustedProxies);
  if (trial) await guardTrial(app, admits);
  const scopes = await createScopes(
    app,
    sessions,
    createRateLimiter(clock, redis),
  );
  const providers = [...(options.providers ?? [])];
  if (trial) {
    const issuer = await createTrialIssuer(context);
    providers.push(issuer.provider);
    addTrialRoutes(scopes, issuer);
    if (trial.webRoot) await serveWebApp(app, trial.webRoot);
    if (trial.samples) await addSamples(context);
  }
  addServiceRoutes(scopes, context, {
    tips: false,
    trial: trial ? {samples: trial.samples ? SAMPLE_SIGN_INS : []} : null,
  });
  addAuthRoutes(scopes, context, providers);
  addCommunityRoutes(scopes, context);
  realtime.io.attach(app.server);
  const stop = acceptConnections(context, socket =>
    handleCommunityEvents(socket, context),
  );
  await app.listen({host: options.host, port: options.port});
  return {
    app,
    context,
    port: (app.server.address() as AddressInfo).port,
    close: async () => {
      await stop();
      realtime.io.engine.close();
      await app.close();
      await database.close();
    },
  };
};
