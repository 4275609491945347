import type {Article, Notice, ReceivedAlert} from '@safety/core';
import {createListeners} from 'src/helpers/listeners';
import type {AppSocket} from 'src/socket/connection';

import type {NotificationTarget, Notifier, Unsubscribe} from './types';

export type PushMessage =
  | {kind: 'alert'; alert: ReceivedAlert}
  | {kind: 'notice'; notice: Notice}
  | {kind: 'article'; article: Article};

export type PushGateway = {
  register(): Promise<string | null>;
  onMessage(listener: (message: PushMessage) => void): Unsubscribe;
  onOpen(listener: (target: NotificationTarget) => void): Unsubscribe;
};

/** Registers nothing remote: its messages are the socket's events. */
export const createLocalPushGateway = (
  socket: AppSocket,
  notifier: Notifier,
): PushGateway => {
  const {add, notify} = createListeners<PushMessage>();
  socket
    .on('alert:new', alert => notify({kind: 'alert', alert}))
    .on('notice:new', notice => notify({kind: 'notice', notice}))
    .on('article:new', article => notify({kind: 'article', article}));
  return {
    register: async () => null,
    onMessage: add,
    onOpen: listener => notifier.onOpen(listener),
  };
};
