import type {Notice, ReceivedAlert} from '@safety/core';
import type {AppSocket} from 'src/socket/connection';

import type {NotificationTarget, Notifier, Unsubscribe} from './types';

export type PushMessage =
  {kind: 'alert'; alert: ReceivedAlert} | {kind: 'notice'; notice: Notice};

export type PushGateway = {
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
};

/** Registers nothing remote: its messages are the socket's events. */
export const createLocalPushGateway = (
  socket: AppSocket,
  notifier: Notifier,
): PushGateway => ({
  register: async () => null,
  onMessage(listener) {
    const onAlert = (alert: ReceivedAlert) => listener({kind: 'alert', alert});
    const onNotice = (notice: Notice) => listener({kind: 'notice', notice});
    socket.on('alert:new', onAlert).on('notice:new', onNotice);
    return () =>
      void socket.off('alert:new', onAlert).off('notice:new', onNotice);
  },
  onOpen: listener => notifier.onOpen(listener),
});
