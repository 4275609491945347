import {SECOND} from '@safety/core';

import {listUnacknowledgedAlerts} from '../alerts/receipts.ts';
import type {Context} from '../context.ts';
import {listUnacknowledgedNotices} from '../notices/list.ts';
import {type Stop, repeat} from '../repeat.ts';

export type Pending<Payload> = {recipientId: string; payload: Payload};

const ROUND_MS = 2 * SECOND;
const PEOPLE_A_QUERY = 500;

/**
 * Emits stored alerts and notices again until they are acknowledged. Each
 * server does so for its own sockets, so this needs no Redis.
 */
export const redeliver = (context: Context): Stop => {
  const {io} = context.realtime;
  let lastRound = new Set<string>();

  return repeat('redelivery', ROUND_MS, context.log, async () => {
    const thisRound = new Set<string>();
    // What is pending for the first time may have its acknowledgement under way.
    const isLate = ({recipientId, payload}: Pending<{id: string}>) => {
      const key = recipientId + payload.id;
      thisRound.add(key);
      return lastRound.has(key);
    };

    const sockets = [...io.sockets.sockets.values()];
    const online = [...new Set(sockets.map(({data}) => data.account.userId))];
    while (online.length > 0) {
      const userIds = online.splice(0, PEOPLE_A_QUERY);
      const alerts = await listUnacknowledgedAlerts(context, userIds);
      for (const {recipientId, payload} of alerts.filter(isLate)) {
        io.local.to(recipientId).emit('alert:new', payload);
      }
      const notices = await listUnacknowledgedNotices(context, userIds);
      for (const {recipientId, payload} of notices.filter(isLate)) {
        io.local.to(recipientId).emit('notice:new', payload);
      }
    }
    lastRound = thisRound;
  });
};
