import type {AlertList, AlertReach, ReceivedAlert} from '@safety/core';
import {and, eq, isNull} from 'drizzle-orm';

import type {Context} from '../context.ts';
import type {Statement, Store} from '../db/database.ts';
import {notFound} from '../http/refusal.ts';
import {type Change, commitThenEmit} from '../realtime/commitThenEmit.ts';
import type {Pending} from '../realtime/redelivery.ts';
import {type LockedPerson, lockPeople} from '../status/person.ts';
import {alertReceipts, alerts} from './tables.ts';
import {
  ALERT_COLUMNS,
  type AlertRow,
  type Sender,
  toReceivedAlert,
} from './wire.ts';

type ReceivedRow = AlertRow &
  Sender & {recipientId: string; seenAt: Date | null};

const SELECT_RECEIVED = `
  select ${ALERT_COLUMNS}, recipient_id as "recipientId", seen_at as "seenAt",
    display_name as "displayName", phone_shared as "phoneShared"
  from alert_receipts receipt
  join alerts alert on (alert.sender_id, alert.id) = (receipt.sender_id, alert_id)
  join profiles sender on sender.id = alert.sender_id`;

const LIST_RECEIVED: Statement = {
  name: 'list-received-alerts',
  text: `${SELECT_RECEIVED} where recipient_id = $1 order by alert.created_at desc`,
};

const LIST_UNACKNOWLEDGED: Statement = {
  name: 'list-unacknowledged-alerts',
  text: `${SELECT_RECEIVED}
    where recipient_id = any($1::uuid[]) and acknowledged_at is null
    order by alert.created_at`,
};

export const ACKNOWLEDGE_ALERTS: Statement = {
  name: 'acknowledge-alerts',
  text: `
    update alert_receipts set acknowledged_at = $3
    from unnest($1::uuid[], $2::uuid[]) as ack (user_id, id)
    where (recipient_id, alert_id) = (ack.user_id, ack.id)
      and acknowledged_at is null`,
};

const REACH_COLUMNS = `
  count(seen_at)::int as "seenCount", count(recipient_id)::int as "recipientCount"`;

const READ_REACH: Statement = {
  name: 'read-reach',
  text: `
    select $2::uuid as id, ${REACH_COLUMNS}
    from alert_receipts where sender_id = $1 and alert_id = $2`,
};

const READ_LIVE_REACH: Statement = {
  name: 'read-live-reach',
  text: `
    select alert ->> 'id' as id, ${REACH_COLUMNS}
    from profiles
    left join alert_receipts on (sender_id, alert_id) = (id, (alert ->> 'id')::uuid)
    where id = $1 and alert is not null
    group by 1`,
};

const fromRow = (row: ReceivedRow) => toReceivedAlert(row, row, row.seenAt);

export const listAlerts = async (
  {run}: Store,
  userId: string,
): Promise<AlertList> => {
  const received = await run<ReceivedRow>(LIST_RECEIVED, [userId]);
  const [mine = null] = await run<AlertReach>(READ_LIVE_REACH, [userId]);
  return {alerts: received.map(fromRow), mine};
};

export const listUnacknowledgedAlerts = async (
  {run}: Store,
  userIds: string[],
): Promise<Pending<ReceivedAlert>[]> =>
  (await run<ReceivedRow>(LIST_UNACKNOWLEDGED, [userIds])).map(row => ({
    recipientId: row.recipientId,
    payload: fromRow(row),
  }));

export const readReach = async (
  {run}: Store,
  senderId: string,
  alertId: string,
): Promise<AlertReach> => {
  const [reach] = await run<AlertReach>(READ_REACH, [senderId, alertId]);
  return reach!;
};

export const tellReach = async (
  change: Change,
  senderId: string,
  alertId: string,
): Promise<void> =>
  change.tell(
    [senderId],
    'alert:seen',
    await readReach(change, senderId, alertId),
  );

export const shareUnresolvedAlerts = async (
  change: Change,
  sender: LockedPerson,
  recipientId: string,
): Promise<void> => {
  if (!sender.alert) return;
  const senderId = sender.userId;
  const unresolved = await change.db
    .select()
    .from(alerts)
    .where(and(eq(alerts.senderId, senderId), isNull(alerts.resolvedAt)))
    .orderBy(alerts.createdAt);
  await change.db
    .insert(alertReceipts)
    .values(unresolved.map(({id}) => ({senderId, alertId: id, recipientId})));
  for (const alert of unresolved) {
    change.tell([recipientId], 'alert:new', toReceivedAlert(alert, sender));
  }
  await tellReach(change, senderId, sender.alert.id);
};

export const markAlertSeen = (
  context: Context,
  userId: string,
  alertId: string,
): Promise<void> =>
  commitThenEmit(context, async change => {
    const mine = and(
      eq(alertReceipts.recipientId, userId),
      eq(alertReceipts.alertId, alertId),
    );
    const receipts = await change.db.select().from(alertReceipts).where(mine);
    if (receipts.length === 0) throw notFound('alert');

    // The lock makes friends who tap together count one after another.
    await lockPeople(
      change,
      receipts.map(({senderId}) => senderId),
    );
    const now = new Date(context.clock());
    const newlySeen = await change.db
      .update(alertReceipts)
      .set({seenAt: now, acknowledgedAt: now})
      .where(and(mine, isNull(alertReceipts.seenAt)))
      .returning();
    for (const {senderId} of newlySeen)
      await tellReach(change, senderId, alertId);
  });
