import {idSchema} from '@safety/core';

import {ACKNOWLEDGE_ALERTS} from '../alerts/receipts.ts';
import {batched} from '../batch.ts';
import type {Context} from '../context.ts';
import type {Statement} from '../db/database.ts';
import {ACKNOWLEDGE_NOTICES} from '../notices/list.ts';
import type {MemberSocket} from './realtime.ts';

const MAX_WAITING = 50_000;
const WRITE_PAUSE_MS = 100;

type Acknowledgement = {userId: string; id: string};

/** One that is dropped or fails does no harm: its event is emitted again. */
const batchWrites = ({run, clock, log}: Context, statement: Statement) => {
  let waiting = 0;
  const write = batched(
    async (batch: Acknowledgement[]) => {
      waiting -= batch.length;
      await run(statement, [
        batch.map(({userId}) => userId),
        batch.map(({id}) => id),
        new Date(clock()),
      ]).catch((err: unknown) => log.warn({err}, `${statement.name} failed`));
      return batch;
    },
    {pauseMs: WRITE_PAUSE_MS},
  );

  // Shared by all sockets, each of which calls it as `this`.
  return function (this: MemberSocket, sent: unknown) {
    const {data: id} = idSchema.safeParse(sent);
    if (!id || waiting >= MAX_WAITING) return;
    waiting += 1;
    void write({userId: this.data.account.userId, id});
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
