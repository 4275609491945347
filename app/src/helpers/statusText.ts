import type {CheckIn, PersonStatus, Status} from '@safety/core';
import {i18n} from 'src/i18n';

import {momentText, spanText} from './timeText';

export const isCountingDown = (status: Status): boolean =>
  status === 'safe' || status === 'sleeping';

/** "until 17:20", "was due 11:00" or "was sleeping until 07:00". */
export const deadlineText = (checkIn: CheckIn, now: number): string => {
  const deadline = Date.parse(checkIn.expiresAt);
  const time = momentText(deadline, now);
  if (now < deadline) return i18n.t('card.until', {time});
  return i18n.t(checkIn.mode === 'sleep' ? 'card.wasSleeping' : 'card.wasDue', {
    time,
  });
};

export const overdueText = (checkIn: CheckIn, now: number): string =>
  i18n.t('card.overdueBy', {
    span: spanText(now - Date.parse(checkIn.expiresAt)),
  });

export const reasonText = (checkIn: CheckIn | null): string | null =>
  checkIn?.reason
    ? i18n.t('reason.said', {
        reason: i18n.t(`reason.${checkIn.reason}`).toLowerCase(),
      })
    : null;

/** What else must be said beside a friend's status for it to be true. */
export const caveatsOf = (
  person: PersonStatus,
  status: Status,
  isLive: boolean,
): string[] =>
  [
    person.alert && status !== 'alert' && i18n.t('friends.alertNotResolved'),
    status === 'overdue' && !isLive && i18n.t('friends.mayHaveCheckedIn'),
  ].filter(caveat => typeof caveat === 'string');
