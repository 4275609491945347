import {idSchema} from '@safety/core';

import {ACKNOWLEDGE_ALERTS} from '../alerts/receipts.ts';
import type {Context} from '../context.ts';
import type {Statement} from '../db/database.ts';
import {ACKNOWLEDGE_NOTICES} from '../notices/list.ts';
import type {MemberSocket} from './realtime.ts';

const MAX_WAITING = 50_000;

/**
 * Acknowledgements that come in during one write share the next. One that is
 * dropped or fails does no harm: its event is emitted, and answered, again.
 */
const batchWrites = ({run, clock, log}: Context, statement: Statement) => {
  const waiting: {userId: string; id: string}[] = [];
  let writing = false;

  const writeAll = async () => {
    writing = true;
    while (waiting.length > 0) {
      const batch = waiting.splice(0);
      await run(statement, [
        batch.map(({userId}) => userId),
        batch.map(({id}) => id),
        new Date(clock()),
      ]).catch((err: unknown) => log.warn({err}, `${statement.name} failed`));
    }
    writing = false;
  };

  // Shared by all sockets, each of which calls it as `this`.
  return function (this: MemberSocket, sent: unknown) {
    const {data: id} = idSchema.safeParse(sent);
    if (!id || waiting.length >= MAX_WAITING) return;
    waiting.push({userId: this.data.account.userId, id});
    if (!writing) void writeAll();
  };
};

export const createAcknowledgementHandler = (
  context: Context,
): ((socket: MemberSocket) => void) => {
  const acknowledgeAlert = batchWrites(context, ACKNOWLEDGE_ALERTS);
  const acknowledgeNotice = batchWrites(context, ACKNOWLEDGE_NOTICES);
  return socket => {
    socket.on('alert:ack', acknowledgeAlert);
    socket.on('notice:ack', acknowledgeNotice);
  };
};
