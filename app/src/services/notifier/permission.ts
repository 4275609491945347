import {
  type NotificationPermissionsStatus,
  getPermissionsAsync,
  requestPermissionsAsync,
} from 'expo-notifications';

import {installFacts} from '../installFacts';
import type {Permission} from '../types';

const rememberAnswer = (): Promise<void> =>
  installFacts.write('askedForNotifications').catch(() => undefined);

const toPermission = async ({
  status,
  canAskAgain,
}: NotificationPermissionsStatus): Promise<Permission> => {
  // A grant may predate any prompt of ours, and be taken back later.
  if (status === 'granted') await rememberAnswer();
  if (status !== 'denied') return status;
  // Android 13 says "denied" before anyone has been asked.
  const wasAsked =
    !canAskAgain || (await installFacts.read('askedForNotifications'));
  return wasAsked ? 'denied' : 'undetermined';
};

export const permission = async (): Promise<Permission> =>
  toPermission(await getPermissionsAsync());

export const requestPermission = async (): Promise<Permission> => {
  const answer = await requestPermissionsAsync({
    ios: {allowAlert: true, allowSound: true, allowBadge: false},
  });
  await rememberAnswer();
  return toPermission(answer);
};
