import {
  type CheckIn,
  type CheckInRequest,
  MINUTE,
  type PersonStatus,
  toIsoTime,
} from '@safety/core';
import {and, eq} from 'drizzle-orm';

import {resolveNamedAlert} from '../alerts/resolve.ts';
import {batched} from '../batch.ts';
import type {Context} from '../context.ts';
import {settleNotices} from '../notices/settle.ts';
import {commitThenEmit} from '../realtime/commitThenEmit.ts';
import {
  lockCaller,
  publishStatus,
  readFriendIds,
  toPersonStatus,
} from '../status/person.ts';
import {resolveTappedAt} from '../status/tappedAt.ts';
import {type Tap, storeCheckIns} from './store.ts';
import {checkInIds} from './tables.ts';

const toCheckIn = (request: CheckInRequest, now: number): CheckIn => {
  const startedAt = resolveTappedAt(request.tappedAt, now);
  return {
    id: request.id,
    mode: request.mode,
    region: request.region,
    countryCode: request.countryCode,
    startedAt: toIsoTime(startedAt),
    expiresAt: toIsoTime(startedAt + request.durationMinutes * MINUTE),
    reason: request.reason ?? null,
  };
};

/** For all that a shared commit leaves out, and for check-ins that end an alert. */
const checkInWithNotices = (
  context: Context,
  userId: string,
  checkIn: CheckIn,
  resolvesAlertId: string | null | undefined,
): Promise<PersonStatus> =>
  commitThenEmit(context, async change => {
    const [before] = await lockCaller(change, userId);
    const now = context.clock();
    const isRepeat = await change.db.$count(
      checkInIds,
      and(eq(checkInIds.userId, userId), eq(checkInIds.id, checkIn.id)),
    );
    if (isRepeat) return toPersonStatus(before, now);

    const [stored] = await storeCheckIns(change, [{userId, checkIn}], now, {
      evenIfReported: true,
    });
    // Naming an alert resolves it even when a later tap has already won.
    const alert = resolvesAlertId
      ? await resolveNamedAlert(change, before, resolvesAlertId, now)
      : before.alert;
    if (!stored && alert === before.alert) return toPersonStatus(before, now);

    const after = {...before, ...stored, alert};
    const status = await publishStatus(change, after, now);
    await settleNotices(change, after, now, alert ? null : before.alert?.id);
    return status;
  });

/** The usual check-in is one emit, after a statement shared with others. */
export const createCheckInRecorder = (
  context: Context,
): ((userId: string, request: CheckInRequest) => Promise<PersonStatus>) => {
  const {clock, realtime} = context;
  const store = batched((taps: Tap[]) => storeCheckIns(context, taps, clock()));

  return async (userId, request) => {
    const {resolvesAlertId} = request;
    const checkIn = toCheckIn(request, clock());
    const stored = !resolvesAlertId && (await store({userId, checkIn}));
    if (!stored) {
      return checkInWithNotices(context, userId, checkIn, resolvesAlertId);
    }

    const friendIds =
      stored.friendIds?.split(' ').filter(Boolean) ??
      (await readFriendIds(context, userId));
    const status = toPersonStatus(stored, clock());
    realtime.toUsers([userId, ...friendIds]).emit('friend:status', status);
    return status;
  };
};
