import {
  type FriendList,
  type FriendRemoval,
  LIMITS,
  type PersonStatus,
} from '@safety/core';
import {and, eq, inArray, or} from 'drizzle-orm';

import {profiles} from '../account/tables.ts';
import {shareUnresolvedAlerts, tellReach} from '../alerts/receipts.ts';
import type {Context} from '../context.ts';
import type {Statement} from '../db/database.ts';
import {Refusal, unauthorized} from '../http/refusal.ts';
import {type Change, commitThenEmit} from '../realtime/commitThenEmit.ts';
import {
  type LockedPerson,
  PERSON_COLUMNS,
  type PersonRow,
  lockCaller,
  readFriendIds,
  toPersonStatus,
} from '../status/person.ts';
import {friendships} from './tables.ts';

// One statement, so that the list and its version are of the same instant.
const LIST_FRIENDS: Statement = {
  name: 'list-friends',
  text: `
    select me.friends_version as "listVersion", ${PERSON_COLUMNS}
    from profiles me
    left join friendships on user_id = me.id
    left join profiles person on person.id = friend_id
    where me.id = $1`,
};

export const listFriends = async (
  {run, clock}: Context,
  userId: string,
): Promise<FriendList> => {
  const rows = await run<PersonRow & {listVersion: number}>(LIST_FRIENDS, [
    userId,
  ]);
  if (!rows[0]) throw unauthorized();
  const now = clock();
  return {
    friends: rows
      .filter(row => row.userId)
      .map(row => toPersonStatus(row, now)),
    version: rows[0].listVersion,
  };
};

/** Above every version of these people, so a status and a removal compare. */
const versionAfter = (people: LockedPerson[], now: number): number =>
  Math.max(
    now,
    ...people.map(
      person => Math.max(person.version, person.friendsVersion) + 1,
    ),
  );

const idsOf = (people: LockedPerson[]) => people.map(({userId}) => userId);

/** Links two locked people, and returns the second one's status. */
export const linkFriends = async (
  change: Change,
  caller: LockedPerson,
  other: LockedPerson,
  now: number,
): Promise<PersonStatus> => {
  const callersFriends = await readFriendIds(change, caller.userId);
  if (callersFriends.includes(other.userId)) {
    throw new Refusal(409, 'already_connected', 'Already connected');
  }
  const othersFriends = await readFriendIds(change, other.userId);
  if (Math.max(callersFriends.length, othersFriends.length) >= LIMITS.friends) {
    const who = callersFriends.length >= LIMITS.friends ? 'You' : 'They';
    const message = `${who} already have ${LIMITS.friends} friends`;
    throw new Refusal(409, 'friend_limit', message);
  }

  const version = versionAfter([caller, other], now);
  await change.db
    .update(profiles)
    .set({version, friendsVersion: version})
    .where(inArray(profiles.id, idsOf([caller, other])));

  const introduce = async (person: LockedPerson, {userId}: LockedPerson) => {
    await change.db
      .insert(friendships)
      .values({userId, friendId: person.userId, createdAt: new Date(now)});
    const status = toPersonStatus({...person, version}, now);
    change.tell([userId], 'friend:status', status);
    await shareUnresolvedAlerts(change, person, userId);
    return status;
  };
  await introduce(caller, other);
  return introduce(other, caller);
};

/** Ends a locked person's friendships with these locked friends. */
export const unlinkFriends = async (
  change: Change,
  person: LockedPerson,
  friends: LockedPerson[],
  now: number,
): Promise<number> => {
  const everyone = [person, ...friends];
  const friendIds = idsOf(friends);
  const {userId, friendId} = friendships;
  await change.db
    .delete(friendships)
    .where(
      or(
        and(eq(userId, person.userId), inArray(friendId, friendIds)),
        and(eq(friendId, person.userId), inArray(userId, friendIds)),
      ),
    );
  const version = versionAfter(everyone, now);
  await change.db
    .update(profiles)
    .set({friendsVersion: version})
    .where(inArray(profiles.id, idsOf(everyone)));

  change.tell(friendIds, 'friend:removed', {userId: person.userId, version});
  for (const id of friendIds) {
    change.tell([person.userId], 'friend:removed', {userId: id, version});
  }
  for (const {userId: senderId, alert} of everyone) {
    if (alert) await tellReach(change, senderId, alert.id);
  }
  return version;
};

export const removeFriend = (
  context: Context,
  userId: string,
  friendId: string,
): Promise<FriendRemoval> =>
  commitThenEmit(context, async change => {
    const [caller, other] = await lockCaller(change, userId, friendId);
    const isFriend = (await readFriendIds(change, userId)).includes(friendId);
    const version =
      other && isFriend
        ? await unlinkFriends(change, caller, [other], context.clock())
        : caller.friendsVersion;
    return {userId: friendId, version};
  });
