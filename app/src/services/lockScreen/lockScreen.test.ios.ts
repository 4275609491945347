import {HOUR, MINUTE} from '@safety/core';
import {killApp, phone, setAppState} from 'src/testing/nativeMocks';
import {lockScreenTimer} from 'src/testing/nativeMocks/samples';

let lockScreen;
const launch = () => {
  killApp();
  ({lockScreen} = jest.requireActual('.'));
};
const shown = () => phone.liveActivities.shown;

beforeEach(() => {
  jest.useFakeTimers();
  launch();
});

test('three overlapping timers leave the last one', async () => {
  await Promise.all(
    ['a', 'b', 'c'].map(key => lockScreen.set(lockScreenTimer(key, 1))),
  );
  expect(shown()).toMatchObject([{props: {detail: 'Check in by c'}}]);
});

test('it goes stale at the deadline, saying that it was due', async () => {
  const timer = lockScreenTimer('a', 3);
  await lockScreen.set(timer);
  expect(shown()).toMatchObject([
    {staleAt: timer.expiresAt, props: {staleText: timer.expiredText}},
  ]);
});

test('the same timer is updated, not restarted, after a relaunch too', async () => {
  const timer = lockScreenTimer('a', 3);
  await lockScreen.set(timer);
  jest.advanceTimersByTime(HOUR);
  launch();
  await lockScreen.set({...timer, title: 'بخير'});
  expect(phone.liveActivities.starts).toBe(1);
  expect(shown()).toMatchObject([{props: {title: 'بخير'}}]);
});

test('a long timer pauses before iOS freezes it, and is renewed', async () => {
  const timer = lockScreenTimer('a', 12);
  await lockScreen.set(timer);
  await lockScreen.set(timer);
  expect(phone.liveActivities.starts).toBe(1);
  expect(shown()).toMatchObject([
    {
      staleAt: timer.startedAt + 8 * HOUR - MINUTE,
      props: {staleText: timer.pausedText},
    },
  ]);

  jest.advanceTimersByTime(5 * HOUR);
  launch();
  await lockScreen.set(timer);
  expect(shown()).toMatchObject([
    {staleAt: timer.expiresAt, props: {staleText: timer.expiredText}},
  ]);
});

test('one that iOS has frozen is replaced', async () => {
  const timer = lockScreenTimer('a', 24);
  await lockScreen.set(timer);
  jest.advanceTimersByTime(9 * HOUR);
  await lockScreen.set(timer);
  expect(shown()).toMatchObject([{startedAt: Date.now()}]);
});

test('in the background the running activity takes over the new timer', async () => {
  const first = lockScreenTimer('a', 1);
  await lockScreen.set(first);
  jest.advanceTimersByTime(30 * MINUTE);
  setAppState('background');
  const next = lockScreenTimer('b', 24);
  await lockScreen.set(next);
  expect(shown()).toMatchObject([
    {
      staleAt: first.startedAt + 8 * HOUR - MINUTE,
      props: {detail: next.detail, staleText: next.pausedText},
    },
  ]);

  setAppState('active');
  await lockScreen.set(next);
  expect(shown()).toMatchObject([{startedAt: Date.now()}]);
});

test.each([
  ['null', () => null],
  ['an expired timer', () => lockScreenTimer('a', 0)],
])("%s ends an earlier launch's activity", async (_case, timer) => {
  await lockScreen.set(lockScreenTimer('a', 1));
  launch();
  await lockScreen.set(timer());
  expect(shown()).toEqual([]);
});

test('switched off it does nothing, and starts once switched on', async () => {
  const timer = lockScreenTimer('a', 1);
  phone.liveActivities.areEnabled = false;
  await lockScreen.set(timer);
  expect(shown()).toEqual([]);
  phone.liveActivities.areEnabled = true;
  await lockScreen.set(timer);
  expect(shown()).toHaveLength(1);
});

test('a corrupt record still leaves one', async () => {
  const timer = lockScreenTimer('a', 1);
  await lockScreen.set(timer);
  phone.storage.set('install:liveActivity', '{');
  launch();
  await lockScreen.set(timer);
  expect(shown()).toMatchObject([{id: 'activity-2'}]);
});
