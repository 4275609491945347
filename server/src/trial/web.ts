import cors from '@fastify/cors';
import helmet from '@fastify/helmet';
import serveStatic from '@fastify/static';
import {SERVER_TIME_HEADER} from '@safety/core';
import type {FastifyInstance} from 'fastify';
import type {IncomingMessage} from 'node:http';

import {Refusal} from '../http/refusal.ts';

const LOOPBACK = String.raw`(localhost|127(\.\d{1,3}){3}|\[::1\])(:\d+)?`;
const LOOPBACK_HOST = new RegExp(`^${LOOPBACK}$`, 'i');
const LOOPBACK_ORIGIN = new RegExp(`^https?://${LOOPBACK}$`, 'i');

/** A web page can point a name of its own at 127.0.0.1, but not fake `Host`. */
export const hasLoopbackHost = ({headers}: IncomingMessage): boolean =>
  LOOPBACK_HOST.test(headers.host ?? '');

export const guardTrial = async (
  app: FastifyInstance,
  admits: (request: IncomingMessage) => boolean,
): Promise<void> => {
  app.addHook('onRequest', async ({raw}) => {
    if (admits(raw)) return;
    throw new Refusal(
      403,
      'forbidden',
      'The trial answers only on localhost. Start it with --lan to open it to a phone',
    );
  });
  // For Expo's development server, which serves the app from another port.
  await app.register(cors, {
    origin: LOOPBACK_ORIGIN,
    methods: ['GET', 'HEAD', 'POST', 'PUT', 'PATCH', 'DELETE'],
    exposedHeaders: [SERVER_TIME_HEADER, 'retry-after'],
  });
};

export const serveWebApp = async (
  app: FastifyInstance,
  root: string,
): Promise<void> => {
  await app.register(async web => {
    await web.register(helmet, {
      strictTransportSecurity: false,
      contentSecurityPolicy: {
        useDefaults: false,
        directives: {
          defaultSrc: ["'self'"],
          // react-native-web writes its styles into the page.
          styleSrc: ["'self'", "'unsafe-inline'"],
          imgSrc: ["'self'", 'data:', 'blob:'],
          fontSrc: ["'self'", 'data:'],
          // Safari does not count a WebSocket to the same host as 'self'.
          connectSrc: [
            "'self'",
            ({headers}) => `ws://${headers.host?.replace(/[^\w.:-]/g, '')}`,
          ],
          objectSrc: ["'none'"],
          baseUri: ["'self'"],
          frameAncestors: ["'none'"],
        },
      },
    });
    await web.register(serveStatic, {root});
  });
};
