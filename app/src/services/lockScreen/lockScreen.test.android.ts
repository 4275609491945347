import {HOUR} from '@safety/core';
import {Platform} from 'react-native';
import {AndroidVisibility} from 'react-native-notify-kit';
import {phone} from 'src/testing/nativeMocks';
import {lockScreenTimer} from 'src/testing/nativeMocks/samples';

import {lockScreen} from '.';

const shown = () => [...phone.android.ongoing.values()];

beforeEach(() => void jest.useFakeTimers());
afterEach(() => void jest.restoreAllMocks());

test('three overlapping timers leave the last one', async () => {
  await Promise.all(
    ['a', 'b', 'c'].map(key => lockScreen.set(lockScreenTimer(key, 1))),
  );
  expect(shown()).toMatchObject([{title: 'Safe', body: 'Check in by c'}]);
});

test('the system counts it down and removes it at the deadline', async () => {
  const timer = lockScreenTimer('a', 3);
  jest.advanceTimersByTime(HOUR);
  // The offset to the server's clock need not be whole milliseconds.
  await lockScreen.set({...timer, expiresAt: timer.expiresAt + 0.25});
  expect(shown()[0].android).toMatchObject({
    channelId: 'timer',
    ongoing: true,
    onlyAlertOnce: true,
    visibility: AndroidVisibility.PUBLIC,
    showChronometer: true,
    chronometerDirection: 'down',
    timestamp: timer.expiresAt,
    timeoutAfter: 2 * HOUR,
    pressAction: {launchActivity: 'default'},
  });
});

test.each([
  ['null', () => null],
  ['an expired timer', () => lockScreenTimer('a', 0)],
])('%s removes it', async (_case, timer) => {
  await lockScreen.set(lockScreenTimer('a', 1));
  await lockScreen.set(timer());
  expect(shown()).toEqual([]);
});

test('Android 7, where it would outlive its deadline, gets none', async () => {
  jest.spyOn(Platform, 'Version', 'get').mockReturnValue(25);
  await lockScreen.set(lockScreenTimer('a', 1));
  expect(shown()).toEqual([]);
});
