import {MINUTE} from '@safety/core';
import * as Location from 'expo-location';

import type {Permission} from '../types';
import {type FixResult, waitForFix} from './waitForFix';

// Phones refresh an approximate position only every few minutes.
const OLDEST_FIX = 5 * MINUTE;

export const locationPermission = async (): Promise<Permission> =>
  (await Location.getForegroundPermissionsAsync()).status;

const readPosition = async (): Promise<FixResult> => {
  const {coords, timestamp} = await Location.getCurrentPositionAsync({
    accuracy: Location.Accuracy.Low,
    // For a single fix, Android reads this as the greatest age to accept.
    timeInterval: OLDEST_FIX,
    // That dialog asks to share locations with Google. The picker will do.
    mayShowUserSettingsDialog: false,
  });
  return Date.now() - timestamp > OLDEST_FIX ? 'no_fix' : coords;
};

export const takeFix = async (): Promise<FixResult> => {
  const known = await Location.getForegroundPermissionsAsync();
  // Android would allow a second prompt, but one refusal is an answer.
  const {granted} =
    known.status === 'undetermined'
      ? await Location.requestForegroundPermissionsAsync()
      : known;
  return granted ? waitForFix(readPosition()) : 'denied';
};
