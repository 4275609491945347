import {
  type CheckIn,
  type CheckInRequest,
  MINUTE,
  type PersonStatus,
  toIsoTime,
} from '@safety/core';
import {and, eq} from 'drizzle-orm';

import {resolveNamedAlert} from '../alerts/resolve.ts';
import type {Context} from '../context.ts';
import type {Statement, Store} from '../db/database.ts';
import {overdueNoticeTime} from '../notices/plan.ts';
import {settleNotices} from '../notices/settle.ts';
import {commitThenEmit} from '../realtime/commitThenEmit.ts';
import {
  PERSON_COLUMNS,
  type PersonRow,
  lockCaller,
  nextVersionSql,
  publishStatus,
  readFriendIds,
  toPersonStatus,
} from '../status/person.ts';
import {resolveTappedAt} from '../status/tappedAt.ts';
import {checkInIds} from './tables.ts';

// Returns no row for a repeat, nor for a tap older than the current check-in's.
// Unless $7, it leaves alone anyone whose friends are owed an all-clear.
//
// If a friendship changed while this waited for the lock, the statement's
// snapshot of the friends is old, and "friendIds" is null.
const STORE_CHECK_IN: Statement = {
  name: 'store-check-in',
  text: `
    with locked as (
      select id from profiles
      where id = $1 and ($7 or not reported_overdue)
      for no key update
    ), unseen as (
      insert into check_in_ids (user_id, id, received_at)
      select id, $2, to_timestamp($3::bigint / 1000.0) from locked
      on conflict do nothing
      returning user_id
    )
    update profiles person
    set check_in = $4, notice_due_at = $6, version = ${nextVersionSql('$3')}
    from unseen
    where person.id = unseen.user_id
      and (check_in is null or (check_in ->> 'startedAt')::timestamptz <= $5)
    returning ${PERSON_COLUMNS},
      case when friends_version = (select friends_version from profiles where id = $1)
        then array_to_string(array(select friend_id from friendships where user_id = $1), ' ')
      end as "friendIds"`,
};

type Stored = PersonRow & {friendIds: string | null};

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

const storeCheckIn = async (
  {run}: Store,
  userId: string,
  checkIn: CheckIn,
  now: number,
  {evenIfReported = false} = {},
): Promise<Stored | undefined> => {
  const [stored] = await run<Stored>(STORE_CHECK_IN, [
    userId,
    checkIn.id,
    now,
    JSON.stringify(checkIn),
    checkIn.startedAt,
    overdueNoticeTime(checkIn),
    evenIfReported,
  ]);
  return stored;
};

/** For repeats, and for check-ins that end an alert or an overdue spell. */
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

    const stored = await storeCheckIn(change, userId, checkIn, now, {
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

/** The usual check-in is one statement and one emit. */
export const recordCheckIn = async (
  context: Context,
  userId: string,
  request: CheckInRequest,
): Promise<PersonStatus> => {
  const now = context.clock();
  const checkIn = toCheckIn(request, now);
  const stored =
    !request.resolvesAlertId &&
    (await storeCheckIn(context, userId, checkIn, now));
  if (!stored) {
    return checkInWithNotices(
      context,
      userId,
      checkIn,
      request.resolvesAlertId,
    );
  }

  const friendIds =
    stored.friendIds?.split(' ').filter(Boolean) ??
    (await readFriendIds(context, userId));
  const status = toPersonStatus(stored, now);
  context.realtime
    .toUsers([userId, ...friendIds])
    .emit('friend:status', status);
  return status;
};
