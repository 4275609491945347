import type {Notice, ReceivedAlert} from '@safety/core';
import {getAlerts, postAlertSeen} from 'src/apis/alerts';
import {rethrowUnlessFinal} from 'src/apis/client';
import {getNotices} from 'src/apis/friends';
import {putProfile} from 'src/apis/profile';
import {
  alertNotification,
  noticeNotification,
} from 'src/helpers/notificationText';
import {
  alertReceived,
  alertSeenReported,
  alertsWithdrawn,
  selectUnseenAlerts,
} from 'src/redux/alertsSlice';
import {alertReachReceived} from 'src/redux/meSlice';
import {selectNameOf} from 'src/redux/nicknamesSlice';
import {nudgeReceived} from 'src/redux/nudgeSlice';

import {hasRung, ring, takeDown} from './ring';
import type {Scope} from './scope';

/** Takes in alerts and notices, by push or by catching up, and rings them. */
export const syncInbox = (scope: Scope): void => {
  const {store, http, socket, push} = scope;

  const takeAlert = (alert: ReceivedAlert) => {
    store.dispatch(alertReceived(alert));
    if (!alert.seenAt) socket.emit('alert:ack', alert.id);
  };

  // Ringing follows the store, so an alert rings whichever way it came.
  const ringUnseenAlerts = () => {
    const state = store.getState();
    for (const alert of selectUnseenAlerts(state)) {
      const name = selectNameOf(state, alert.senderId, alert.senderName);
      // One first heard of after it ended is no alarm, and needs no all-clear.
      const isOnlyNews = alert.resolvedAt && !hasRung(scope, alert.id);
      const id = isOnlyNews ? `${alert.id}:ended` : alert.id;
      ring(scope, alertNotification(alert, name), id);
    }
  };
  scope.watch(selectUnseenAlerts, ringUnseenAlerts);

  const alertsJob = scope.catchUpJob(async () => {
    // One that arrives during the fetch is missing from it, but not withdrawn.
    const heldIds = Object.keys(store.getState().alerts.byId);
    const {alerts, mine} = await getAlerts(http);
    const listedIds = new Set(alerts.map(alert => alert.id));
    const withdrawnIds = heldIds.filter(id => !listedIds.has(id));
    store.dispatch(alertsWithdrawn(withdrawnIds));
    withdrawnIds.forEach(id => takeDown(scope, id));
    alerts.forEach(takeAlert);
    if (mine) store.dispatch(alertReachReceived(mine));
  });

  const takeNotice = (notice: Notice) => {
    if (notice.kind === 'nudge') store.dispatch(nudgeReceived(notice));
    if (notice.acknowledgedAt) return;
    socket.emit('notice:ack', notice.id);
    const state = store.getState();
    const {kind, clearsId, aboutUserId, aboutName} = notice;
    if (kind !== 'friend_joined' && aboutUserId in state.friends.removedAt) {
      return;
    }
    if (clearsId) {
      // An all-clear would only startle someone who never heard the alarm.
      if (!hasRung(scope, clearsId)) return;
      takeDown(scope, clearsId);
    }
    const name = selectNameOf(state, aboutUserId, aboutName);
    ring(scope, noticeNotification(notice, name));
  };
  scope.catchUpJob(async () =>
    (await getNotices(http)).notices.forEach(takeNotice),
  );

  scope.atEnd(
    push.onMessage(message => {
      if (message.kind === 'alert') takeAlert(message.alert);
      if (message.kind === 'notice') takeNotice(message.notice);
    }),
  );
  socket.on('alert:seen', reach => store.dispatch(alertReachReceived(reach)));

  // The friends list shows an alert that was missed, resolved or withdrawn.
  const refetchAlertsIfAtOdds = () => {
    const {friends, alerts} = store.getState();
    const isMissingOne = Object.values(friends.byId).some(
      ({alert}) => alert && !(alert.id in alerts.byId),
    );
    const holdsAnOldOne = Object.values(alerts.byId).some(alert => {
      const sender = friends.byId[alert.senderId];
      return !sender || (!alert.resolvedAt && !sender.alert);
    });
    if (isMissingOne || holdsAnOldOne) void alertsJob.run();
  };
  scope.watch(state => state.friends, refetchAlertsIfAtOdds);

  const seenJob = scope.catchUpJob(async () => {
    for (const id of store.getState().alerts.unreportedIds) {
      await postAlertSeen(http, id).catch(rethrowUnlessFinal);
      store.dispatch(alertSeenReported(id));
    }
  });
  scope.watch(
    state => state.alerts.unreportedIds,
    () => void seenJob.run(),
  );

  void scope
    .job(async () => {
      const pushToken = await push.register();
      if (pushToken) await putProfile(http, {pushToken});
    })
    .run();
};
