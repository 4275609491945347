import {type ClientEvents, LIMITS, type ServerEvents} from '@safety/core';
import type {Server as HttpServer, IncomingMessage} from 'node:http';
import {type DefaultEventsMap, Server, type Socket} from 'socket.io';

import type {Account} from '../auth/sessions.ts';
import {type Redis, createRedisAdapter} from './redis.ts';
import {combineWrites, connectionsOf, cutOff} from './transport.ts';

type SocketData = {account: Account};

export type Io = Server<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;
/** Its events' arguments are whatever the client sent: check them before use. */
export type MemberSocket = Socket<
  ClientEvents,
  ServerEvents,
  DefaultEventsMap,
  SocketData
>;

type Audience = Pick<ReturnType<Io['to']>, 'emit'>;

/** Each reaches the sockets of all servers. Emit only after the commit. */
export type Realtime = {
  io: Io;
  toUsers: (userIds: string[]) => Audience;
  toAll: () => Audience;
  toAdmins: () => Audience;
  /** Prefix a room's name: a bare user id is the room of that person's devices. */
  toRoom: (room: string) => Audience;
};

export const ADMINS_ROOM = 'admins';

const NOBODY: Audience = {emit: () => true};

export const createRealtime = (
  http: HttpServer,
  redis: Redis | undefined,
  admits: (request: IncomingMessage) => boolean,
): Realtime => {
  const io: Io = new Server(http, {
    transports: ['websocket'],
    serveClient: false,
    maxHttpBufferSize: LIMITS.requestBytes,
    connectTimeout: 20_000,
    allowRequest: (request, answer) => answer(null, admits(request)),
    ...(redis && {adapter: createRedisAdapter(redis)}),
  });
  io.engine.on('connection', combineWrites);
  return {
    io,
    // To Socket.IO, an empty list of rooms means everyone.
    toUsers: userIds => (userIds.length > 0 ? io.to(userIds) : NOBODY),
    toAll: () => io,
    toAdmins: () => io.to(ADMINS_ROOM),
    toRoom: room => io.to(room),
  };
};

/** This server's sockets of one person, oldest first. */
export const socketsOf = (io: Io, userId: string): MemberSocket[] =>
  [...(io.sockets.adapter.rooms.get(userId) ?? [])].flatMap(
    id => io.sockets.sockets.get(id) ?? [],
  );

/** Clients see a lost connection, and try again until a server answers. */
export const closeRealtime = async ({io}: Realtime): Promise<void> => {
  connectionsOf(io).forEach(cutOff);
  io.engine.close();
  await io.sockets.adapter.close();
};
