import {type Removal, idSchema} from '@safety/core';

import type {Context} from '../context.ts';
import type {MemberSocket} from '../realtime/realtime.ts';

export const roomOf = (threadId: string): string => `thread:${threadId}`;

export const announceHidden = (
  {realtime}: Context,
  {id, version, threadId}: Removal & {threadId: string},
): void =>
  void realtime
    .toRoom(roomOf(threadId))
    .emit('message:hidden', {id, version, threadId});

export const announceQueueChange = ({realtime}: Context): void =>
  void realtime.toAdmins().emit('admin:changed', 'moderation');

/** Runs for each signed-in socket. A handler that throws ends the process. */
export const handleThreadEvents = (
  socket: MemberSocket,
  _context: Context,
): void => {
  let followedId: string | undefined;
  const follow = (threadId: string | undefined) => {
    if (followedId) void socket.leave(roomOf(followedId));
    if (threadId) void socket.join(roomOf(threadId));
    followedId = threadId;
  };

  socket.on('thread:join', (threadId: unknown, onJoined: unknown) => {
    follow(idSchema.safeParse(threadId).data);
    if (typeof onJoined === 'function') onJoined();
  });
  socket.on('thread:leave', (threadId: unknown) => {
    if (idSchema.safeParse(threadId).data === followedId) follow(undefined);
  });
};
