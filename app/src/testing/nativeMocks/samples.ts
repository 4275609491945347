import {HOUR} from '@safety/core';

export const lockScreenTimer = (key, hours, changes = {}) => ({
  key,
  tone: 'safe',
  startedAt: Date.now(),
  expiresAt: Date.now() + hours * HOUR,
  title: 'Safe',
  detail: `Check in by ${key}`,
  expiredText: 'Check-in was due 11:00',
  pausedText: 'Open the app to see your timer',
  ...changes,
});

export const localNotification = (id, changes = {}) => ({
  id,
  title: `Title of ${id}`,
  body: `Body of ${id}`,
  channel: 'reminders',
  target: {screen: 'checkIn'},
  ...changes,
});

export const CHANNEL_NAMES = {
  alerts: 'Alerts',
  breaking: 'Breaking news',
  reminders: 'Reminders',
  notices: 'Notices',
  quiet: 'Quiet',
  timer: 'Timer',
  connection: 'Connection',
};
