import {deriveStatus} from '@safety/core';
import {selectMyCard} from 'src/redux/myCard';
import {rang} from 'src/redux/rungSlice';
import type {LocalNotification} from 'src/services/types';

import type {Scope} from './scope';

export const hasRung = ({store}: Scope, id: string): boolean =>
  store.getState().rung.ids.includes(id);

export const takeDown = ({services}: Scope, id: string): void =>
  void services.notifier.remove(id).catch(() => {});

/** Rings once an id, however often it arrives. Sleep silences plain notices. */
export const ring = (
  scope: Scope,
  notification: LocalNotification,
  id = notification.id,
): void => {
  const {store, clock, services} = scope;
  if (scope.isOver() || hasRung(scope, id)) return;
  store.dispatch(rang(id));
  void store.save('rung');

  const myStatus = deriveStatus(selectMyCard(store.getState()), clock.now());
  const isSilenced =
    myStatus === 'sleeping' && notification.channel === 'notices';
  services.notifier
    .show(isSilenced ? {...notification, channel: 'quiet'} : notification)
    // Without permission it still shows in the app, under a banner that says so.
    .catch(() => {});
};
