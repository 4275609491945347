import {AppState, type AppStateStatus} from 'react-native';

import type {Lifecycle} from './types';

// iOS is "inactive" under a system prompt, while the app is still on screen.
const isOnScreen = (state: AppStateStatus): boolean => state !== 'background';

export const isForeground: Lifecycle['isForeground'] = () =>
  isOnScreen(AppState.currentState);

export const onForegroundChange: Lifecycle['onForegroundChange'] = listener => {
  let wasOnScreen = isForeground();
  const subscription = AppState.addEventListener('change', state => {
    // A return is reported once the app is active and may start things.
    if (state === 'inactive' || isOnScreen(state) === wasOnScreen) return;
    wasOnScreen = !wasOnScreen;
    listener(wasOnScreen);
  });
  return () => subscription.remove();
};
