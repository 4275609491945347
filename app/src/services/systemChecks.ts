import {Linking} from 'react-native';

import type {SystemCheck} from './types';

/** iOS has no such settings. Android and the browser have their own files. */
export const readSystemChecks = async (): Promise<SystemCheck[]> => [];

export const openAppSettings: (() => Promise<void>) | null = () =>
  Linking.openSettings();
