import {phone} from './phone';

const actual = file =>
  jest.requireActual(`react-native-notify-kit/dist/${file}.js`);

let runServiceTask;

const startService = notification => {
  if (phone.android.service) return;
  if (phone.appState === 'background') {
    throw new Error('ForegroundServiceStartNotAllowedException');
  }
  const service = {id: notification.id, isTaskRunning: true};
  phone.android.service = service;
  void runServiceTask(notification).then(() => (service.isTaskRunning = false));
};

const openSettings = name => async () => void phone.openedSettings.push(name);

const createNotifyKit = ({AndroidNotificationSetting}) => ({
  onBackgroundEvent: () => {},
  registerForegroundService: task => void (runServiceTask = task),
  displayNotification: async input => {
    // The library's own validation, as it runs before the native call.
    const notification = actual('validators/validateNotification').default(
      input,
    );
    if (notification.android.asForegroundService) startService(notification);
    phone.android.ongoing.set(notification.id, notification);
    return notification.id;
  },
  cancelNotification: async id => void phone.android.ongoing.delete(id),
  stopForegroundService: async () => {
    phone.android.ongoing.delete(phone.android.service?.id);
    phone.android.service = null;
  },
  getNotificationSettings: async () => ({
    android: {
      alarm: phone.android.allowsExactAlarms
        ? AndroidNotificationSetting.ENABLED
        : AndroidNotificationSetting.DISABLED,
    },
  }),
  isBatteryOptimizationEnabled: async () => phone.android.optimisesBattery,
  openAlarmPermissionSettings: openSettings('exact alarms'),
  openBatteryOptimizationSettings: openSettings('battery'),
  openNotificationSettings: channel => openSettings(`channel ${channel}`)(),
});

export const notifyKitModules = {
  'react-native-notify-kit': () => {
    if (process.env.EXPO_OS !== 'android') throw new Error('Not linked on iOS');
    const enums = actual('types/NotificationAndroid');
    return {...enums, default: createNotifyKit(enums)};
  },
};
