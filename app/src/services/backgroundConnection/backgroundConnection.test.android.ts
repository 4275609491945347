import {AndroidForegroundServiceType} from 'react-native-notify-kit';
import {killApp, phone, setAppState} from 'src/testing/nativeMocks';

const TEXT = {title: 'Listening for alerts', body: 'Tap to open'};
const settle = () => new Promise(resolve => setTimeout(resolve));

let connection;
beforeEach(() => {
  killApp();
  connection = jest.requireActual('.').backgroundConnection;
});

test('the task that keeps timers alive lasts as long as the service', async () => {
  expect(connection.kind).toBe('service');
  await connection.start(TEXT);
  setAppState('background');
  await settle();
  const {service, ongoing} = phone.android;
  expect(service.isTaskRunning).toBe(true);
  expect(ongoing.get(service.id)).toMatchObject({
    ...TEXT,
    android: {
      channelId: 'connection',
      foregroundServiceTypes: [
        AndroidForegroundServiceType.FOREGROUND_SERVICE_TYPE_SPECIAL_USE,
      ],
    },
  });

  await connection.stop();
  await settle();
  expect(service.isTaskRunning).toBe(false);
  expect(phone.android.service).toBeNull();
  expect(ongoing.size).toBe(0);
});

test('a second start only changes the text', async () => {
  await connection.start(TEXT);
  const {service} = phone.android;
  await connection.start({...TEXT, title: 'في انتظار التنبيهات'});
  expect(phone.android.service).toBe(service);
  expect([...phone.android.ongoing.values()]).toMatchObject([
    {title: 'في انتظار التنبيهات'},
  ]);
});

test('a start from the background waits for the next opening', async () => {
  setAppState('background');
  await connection.start(TEXT);
  expect(phone.android.service).toBeNull();
  setAppState('active');
  await settle();
  expect(phone.android.service.isTaskRunning).toBe(true);
});

test('of overlapping calls the last wins, and opening does not undo it', async () => {
  await Promise.all([connection.stop(), connection.start(TEXT)]);
  expect(phone.android.service).not.toBeNull();
  await Promise.all([connection.start(TEXT), connection.stop()]);
  setAppState('background');
  setAppState('active');
  await settle();
  expect(phone.android.service).toBeNull();
});
