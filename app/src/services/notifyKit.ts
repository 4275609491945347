// For `.android` files only: notify-kit is not linked on iOS.
import notifyKit, {type NotificationAndroid} from 'react-native-notify-kit';

// A tap only opens the app, but the library wants a handler for it.
notifyKit.onBackgroundEvent(async () => {});

/** A silent notification that stays in place and opens the app. */
export const ONGOING: NotificationAndroid = {
  ongoing: true,
  autoCancel: false,
  onlyAlertOnce: true,
  // The drawable that the expo-notifications plugin generates.
  smallIcon: 'notification_icon',
  pressAction: {id: 'default', launchActivity: 'default'},
};

export {notifyKit};
