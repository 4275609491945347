import {HOUR, MINUTE} from '@safety/core';
import type {LiveActivity} from 'expo-widgets';
import {z} from 'zod';

import {installFacts} from '../installFacts';
import {oneAtATime} from '../oneAtATime';
import type {LockScreen, LockScreenTimer} from '../types';
import {type TimerActivityProps, timerActivity} from './TimerActivity';

type Activity = LiveActivity<TimerActivityProps>;

// iOS freezes an activity after eight hours and leaves it on screen, so it
// must have gone stale just before.
const LIFETIME = 8 * HOUR - MINUTE;

const recordSchema = z.object({
  activityId: z.string(),
  timerKey: z.string(),
  lastsUntil: z.number(),
});
type ActivityRecord = z.infer<typeof recordSchema>;

// iOS does not list an activity that it has frozen, but this can still end it.
let lastShown: Activity | undefined;

const readRecord = async (): Promise<ActivityRecord | undefined> => {
  try {
    const stored = await installFacts.read('liveActivity');
    return recordSchema.parse(JSON.parse(stored ?? ''));
  } catch {
    return undefined;
  }
};

const contentOf = (
  timer: LockScreenTimer,
  lastsUntil: number,
): {props: TimerActivityProps; staleDate: Date} => {
  const {tone, startedAt, expiresAt, title, detail} = timer;
  const staleText =
    expiresAt <= lastsUntil ? timer.expiredText : timer.pausedText;
  return {
    props: {tone, startedAt, expiresAt, title, detail, staleText},
    staleDate: new Date(Math.min(expiresAt, lastsUntil)),
  };
};

const start = async (timer: LockScreenTimer): Promise<Activity | undefined> => {
  const lastsUntil = Date.now() + LIFETIME;
  const {props, staleDate} = contentOf(timer, lastsUntil);
  let activity: Activity;
  try {
    activity = timerActivity.start(props, undefined, staleDate);
  } catch {
    // Live Activities are switched off, or the app is in the background.
    return undefined;
  }
  const record: ActivityRecord = {
    activityId: activity.getId(),
    timerKey: timer.key,
    lastsUntil,
  };
  // Without the record the next call starts afresh, which is still one timer.
  await installFacts
    .write('liveActivity', JSON.stringify(record))
    .catch(() => undefined);
  return activity;
};

const startOrKeep = async (
  timer: LockScreenTimer,
): Promise<Activity | undefined> => {
  const record = await readRecord();
  const running = timerActivity
    .getInstances()
    .find(activity => activity.getId() === record?.activityId);
  if (!running || !record) return start(timer);

  const {timerKey, lastsUntil} = record;
  const wouldLastLonger =
    timer.expiresAt > lastsUntil && Date.now() + LIFETIME > lastsUntil + MINUTE;
  const started =
    timerKey !== timer.key || wouldLastLonger ? await start(timer) : undefined;
  if (started) return started;

  // Unlike a start, an update is allowed from the background.
  const {props, staleDate} = contentOf(timer, lastsUntil);
  return running.update(props, staleDate).then(
    () => running,
    () => start(timer),
  );
};

const replace = async (timer: LockScreenTimer | null): Promise<void> => {
  const isRunning = timer !== null && timer.expiresAt > Date.now();
  const kept = isRunning ? await startOrKeep(timer) : undefined;
  const others = new Set([...timerActivity.getInstances(), lastShown]);
  lastShown = kept;
  // Ending fails only for an activity that is already gone.
  await Promise.allSettled(
    [...others]
      .filter(activity => activity?.getId() !== kept?.getId())
      .map(activity => activity?.end('immediate')),
  );
};

const inTurn = oneAtATime();

export const lockScreen: LockScreen = {
  set: timer => inTurn(() => replace(timer)),
};
