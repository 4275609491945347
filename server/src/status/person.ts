import {type PersonStatus, deriveStatus} from '@safety/core';

import {type Statement, type Store, listSql} from '../db/database.ts';
import {unauthorized} from '../http/refusal.ts';
import type {Change} from '../realtime/commitThenEmit.ts';

export type PersonRow = Omit<PersonStatus, 'status'>;

export type LockedPerson = PersonRow & {
  friendsVersion: number;
  phoneShared: string | null;
  reportedOverdue: boolean;
};

/** Each selects its type from `profiles person`. */
export const PERSON_COLUMNS = `
  person.id as "userId", person.display_name as "displayName", person.version,
  person.check_in as "checkIn", person.alert`;
export const LOCKED_PERSON_COLUMNS = `${PERSON_COLUMNS},
  friends_version as "friendsVersion", phone_shared as "phoneShared",
  reported_overdue as "reportedOverdue"`;

/** Taking the time too keeps a version rising after a restore from backup. */
export const nextVersionSql = (now: string): string =>
  `greatest(person.version + 1, ${now}::bigint)`;

const READ_PERSON: Statement = {
  name: 'read-person',
  text: `select ${PERSON_COLUMNS} from profiles person where id = $1`,
};

// Always in the order of their ids, so that two transactions cannot deadlock.
const LOCK_PEOPLE: Statement = {
  name: 'lock-people',
  text: `
    select ${LOCKED_PERSON_COLUMNS} from profiles person
    where id = any(${listSql('$1', 'uuid')}) order by id for no key update`,
};

const READ_FRIEND_IDS: Statement = {
  name: 'read-friend-ids',
  text: 'select array(select friend_id from friendships where user_id = $1) as ids',
};

const PUBLISH_STATUS: Statement = {
  name: 'publish-status',
  text: `
    update profiles person set alert = $2, version = ${nextVersionSql('$3')}
    where id = $1
    returning ${PERSON_COLUMNS},
      array(select friend_id from friendships where user_id = $1) as "friendIds"`,
};

export const toPersonStatus = (row: PersonRow, now: number): PersonStatus => ({
  userId: row.userId,
  displayName: row.displayName,
  version: row.version,
  status: deriveStatus(row, now),
  checkIn: row.checkIn,
  alert: row.alert,
});

export const readOwnStatus = async (
  {run}: Store,
  userId: string,
  now: number,
): Promise<PersonStatus> => {
  const [row] = await run<PersonRow>(READ_PERSON, [userId]);
  if (!row) throw unauthorized();
  return toPersonStatus(row, now);
};

export const lockPeople = (
  {run}: Store,
  userIds: string[],
): Promise<LockedPerson[]> => run<LockedPerson>(LOCK_PEOPLE, [userIds]);

/** Locks the caller and, if they exist, the other person. */
export const lockCaller = async (
  store: Store,
  userId: string,
  otherId = userId,
): Promise<[LockedPerson, LockedPerson | undefined]> => {
  const people = await lockPeople(store, [userId, otherId]);
  const caller = people.find(person => person.userId === userId);
  if (!caller) throw unauthorized();
  return [caller, people.find(person => person.userId !== userId)];
};

export const readFriendIds = async (
  {run}: Store,
  userId: string,
): Promise<string[]> => {
  const [row] = await run<{ids: string[]}>(READ_FRIEND_IDS, [userId]);
  return row?.ids ?? [];
};

/**
 * Stores a locked person's live alert, raises their version, and tells their
 * friends and their own devices.
 */
export const publishStatus = async (
  {run, tell}: Change,
  {userId, alert}: Pick<PersonRow, 'userId' | 'alert'>,
  now: number,
): Promise<PersonStatus> => {
  const [row] = await run<PersonRow & {friendIds: string[]}>(PUBLISH_STATUS, [
    userId,
    alert && JSON.stringify(alert),
    now,
  ]);
  const status = toPersonStatus(row!, now);
  tell([userId, ...row!.friendIds], 'friend:status', status);
  return status;
};
