import {NotificationFeedbackType, notificationAsync} from 'expo-haptics';

export const confirmHaptic = (): void => {
  // Not every device can vibrate, and nothing depends on it.
  notificationAsync(NotificationFeedbackType.Success).catch(() => undefined);
};
