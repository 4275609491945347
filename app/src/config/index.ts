import Constants from 'expo-constants';
import {Platform} from 'react-native';

export {serverUrl} from './serverUrl';

export const appVersion: string = Constants.expoConfig?.version ?? '';

/** Android crashes when a map is mounted without a Google Maps key. */
export const hasMapKey: boolean =
  Platform.OS !== 'android' ||
  Constants.expoConfig?.extra?.hasAndroidMapKey === true;

/** The OAuth client of type "web", which Android's tokens name as audience. */
export const googleClientId: string | null =
  process.env.EXPO_PUBLIC_GOOGLE_CLIENT_ID || null;
