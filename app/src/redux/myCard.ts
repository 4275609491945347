import {createSelector} from '@reduxjs/toolkit';
import {type CheckIn, MINUTE, toIsoTime} from '@safety/core';

import {selectConfirmedStatus} from './meSlice';
import type {QueuedCheckIn, SendState} from './outboxSlice';
import type {AppState} from './store';

/** My status as it will stand once the outbox is through. */
export type MyCard = {
  checkIn: CheckIn | null;
  alert: {id: string; createdAt: string} | null;
  sendState: SendState | 'sent';
};

const toCheckIn = ({request}: QueuedCheckIn): CheckIn => ({
  id: request.id,
  mode: request.mode,
  region: request.region,
  countryCode: request.countryCode,
  reason: request.reason ?? null,
  startedAt: request.tappedAt,
  expiresAt: toIsoTime(
    Date.parse(request.tappedAt) + request.durationMinutes * MINUTE,
  ),
});

export const selectMyCard = createSelector(
  [
    selectConfirmedStatus,
    (state: AppState) => state.outbox.checkIn,
    (state: AppState) => state.outbox.alerts,
  ],
  (confirmed, queuedCheckIn, queuedAlerts): MyCard => {
    const queuedAlert = queuedAlerts.at(-1);
    const alert = queuedAlert
      ? {id: queuedAlert.request.id, createdAt: queuedAlert.request.tappedAt}
      : (confirmed?.alert ?? null);
    const isResolved =
      queuedAlert?.isResolved ||
      alert?.id === queuedCheckIn?.request.resolvesAlertId;
    return {
      checkIn: queuedCheckIn
        ? toCheckIn(queuedCheckIn)
        : (confirmed?.checkIn ?? null),
      alert: isResolved ? null : alert,
      sendState: (queuedAlerts[0] ?? queuedCheckIn)?.sendState ?? 'sent',
    };
  },
);
