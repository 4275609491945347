import {listen, listeners, phone} from './phone';

const isAndroid = process.env.EXPO_OS === 'android';
const actual = file => jest.requireActual(`expo-notifications/src/${file}`);

let handler = null;

const toNative = ({id, at, ...content}) => ({
  date: at,
  request: {identifier: id, content},
});

const present = async notification => {
  const {permission, shown} = phone.notifications;
  if (permission !== 'granted') return;
  // In the foreground, the app's handler decides.
  const behaviour =
    phone.appState === 'background'
      ? {shouldShowList: true, shouldPlaySound: true}
      : await handler?.handleNotification(toNative(notification));
  if (!behaviour?.shouldShowList) return;
  const sound = notification.sound && behaviour.shouldPlaySound;
  shown.set(notification.id, {...notification, sound});
};

/** Shows the scheduled notifications whose time has come. */
export const deliverDueNotifications = async () => {
  const {scheduled} = phone.notifications;
  for (const notification of [...scheduled.values()]) {
    if (notification.at > Date.now()) continue;
    scheduled.delete(notification.id);
    await present(notification);
  }
};

export const tapNotification = id => {
  const {shown} = phone.notifications;
  if (!shown.has(id)) throw new Error(`No notification ${id} is shown`);
  const tap = {notification: toNative(shown.get(id))};
  shown.delete(id);
  phone.notifications.lastTap = tap;
  [...listeners.taps].forEach(listener => listener(tap));
};

const permission = () => {
  const status = phone.notifications.permission;
  // Android 13 reports "denied" before the first prompt, and allows a second.
  return isAndroid
    ? {status: status === 'granted' ? status : 'denied', canAskAgain: true}
    : {status, canAskAgain: status !== 'denied'};
};

const scheduleNotificationAsync = async ({
  identifier: id,
  content,
  trigger,
}) => {
  const {timestamp, channelId} =
    actual('scheduleNotificationAsync').parseTrigger(trigger) ?? {};
  const notification = {id, ...content, channelId, at: timestamp ?? Date.now()};
  if (timestamp === undefined) await present(notification);
  else if (timestamp <= Date.now()) throw new Error('The date has passed');
  else phone.notifications.scheduled.set(id, notification);
  return id;
};

// On Android the list includes what other libraries have posted.
const getPresentedNotificationsAsync = async () =>
  [
    ...phone.notifications.shown.values(),
    ...phone.android.ongoing.values(),
  ].map(toNative);

export const notificationModules = {
  'expo-notifications': () => ({
    ...actual('Notifications.types'),
    ...actual('NotificationChannelManager.types'),
    setNotificationHandler: next => void (handler = next),
    getPermissionsAsync: async () => permission(),
    requestPermissionsAsync: async () => {
      const {notifications} = phone;
      if (notifications.permission === 'undetermined') {
        notifications.permission = notifications.answer;
      }
      return permission();
    },
    setNotificationChannelAsync: async (id, channel) => {
      const {channels} = phone.notifications;
      channels.set(id, {...(channels.get(id) ?? channel), name: channel.name});
    },
    getNotificationChannelAsync: async id => {
      const channel = phone.notifications.channels.get(id);
      const bypassDnd = !!channel?.bypassDnd && phone.android.allowsDndBypass;
      return channel ? {...channel, bypassDnd} : null;
    },
    scheduleNotificationAsync,
    getAllScheduledNotificationsAsync: async () =>
      [...phone.notifications.scheduled.values()].map(
        notification => toNative(notification).request,
      ),
    cancelScheduledNotificationAsync: async id =>
      void phone.notifications.scheduled.delete(id),
    cancelAllScheduledNotificationsAsync: async () =>
      phone.notifications.scheduled.clear(),
    getPresentedNotificationsAsync,
    dismissNotificationAsync: async id => {
      phone.notifications.shown.delete(id);
      phone.android.ongoing.delete(id);
    },
    addNotificationResponseReceivedListener: listener =>
      listen(listeners.taps, listener),
    getLastNotificationResponse: () => phone.notifications.lastTap,
    clearLastNotificationResponse: () =>
      void (phone.notifications.lastTap = null),
  }),
};
