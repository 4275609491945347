import type {CheckIn} from '@safety/core';

import {type Statement, type Store, listSql} from '../db/database.ts';
import {overdueNoticeTime} from '../notices/plan.ts';
import {
  PERSON_COLUMNS,
  type PersonRow,
  nextVersionSql,
} from '../status/person.ts';

export type Tap = {userId: string; checkIn: CheckIn};

/** `friendIds` is null if a friendship changed after the statement's snapshot. */
export type Stored = PersonRow & {friendIds: string | null};

// It waits for no lock, so one busy person never holds up the others.
const STORE_CHECK_INS: Statement = {
  name: 'store-check-ins',
  text: `
    with tap as (
      select sent.*
      from unnest(${listSql('$1', 'uuid')}, array(select jsonb_array_elements($2)),
        ${listSql('$3', 'timestamptz')}) as sent (user_id, check_in, due_at),
      lateral (
        select from profiles
        where id = user_id and ($5 or not reported_overdue)
        for no key update skip locked) locked
    ), unseen as (
      insert into check_in_ids (user_id, id, received_at)
      select user_id, (check_in ->> 'id')::uuid, to_timestamp($4::bigint / 1000.0) from tap
      on conflict do nothing
      returning user_id
    )
    update profiles person
    set check_in = tap.check_in, notice_due_at = due_at, version = ${nextVersionSql('$4')}
    from tap join unseen using (user_id)
    where person.id = tap.user_id
      and (person.check_in is null
        or (person.check_in ->> 'startedAt')::timestamptz
          <= (tap.check_in ->> 'startedAt')::timestamptz)
    returning ${PERSON_COLUMNS},
      case when friends_version = (select friends_version from profiles where id = person.id)
        then array_to_string(array(select friend_id from friendships where user_id = person.id), ' ')
      end as "friendIds"`,
};

/**
 * Stores the taps in one statement. Gives undefined for a repeat, for a tap
 * older than the current check-in's, for a person's second tap in the list, for
 * someone whom another transaction has locked and, unless `evenIfReported`, for
 * someone whose friends are owed an all-clear.
 */
export const storeCheckIns = async (
  {run}: Store,
  taps: Tap[],
  now: number,
  {evenIfReported = false} = {},
): Promise<(Stored | undefined)[]> => {
  const firstOf = new Map(taps.toReversed().map(tap => [tap.userId, tap]));
  const checkIns = [...firstOf.values()].map(({checkIn}) => checkIn);
  const rows = await run<Stored>(STORE_CHECK_INS, [
    [...firstOf.keys()],
    JSON.stringify(checkIns),
    checkIns.map(overdueNoticeTime),
    now,
    evenIfReported,
  ]);
  const stored = new Map(rows.map(row => [firstOf.get(row.userId), row]));
  return taps.map(tap => stored.get(tap));
};
