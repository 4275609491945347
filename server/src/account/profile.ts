import type {Profile} from '@safety/core';
import {eq} from 'drizzle-orm';

import {type SessionKey, announceSessionChange} from '../auth/sessions.ts';
import type {Database, Statement, Store} from '../db/database.ts';
import {unauthorized} from '../http/refusal.ts';
import {profiles} from './tables.ts';

const READ_PROFILE: Statement = {
  name: 'read-profile',
  text: `
    select id, display_name as "displayName", role, ad_free as "adFree",
      news_push as "newsPush", push_token as "pushToken",
      phone_shared as "phoneShared", created_at as "createdAt"
    from profiles where id = $1`,
};

type ProfileRow = Omit<Profile, 'createdAt'> & {createdAt: Date};

export const readProfile = async (
  {run}: Store,
  userId: string,
): Promise<Profile> => {
  const [row] = await run<ProfileRow>(READ_PROFILE, [userId]);
  if (!row) throw unauthorized();
  return {...row, createdAt: row.createdAt.toISOString()};
};

/** Null if there is no such person. Running servers hear of it at once. */
export const setRole = (
  {transaction}: Pick<Database, 'transaction'>,
  userId: string,
  role: Profile['role'],
): Promise<{displayName: string; sessions: SessionKey[]} | null> =>
  transaction(async store => {
    const [person] = await store.db
      .update(profiles)
      .set({role})
      .where(eq(profiles.id, userId))
      .returning({displayName: profiles.displayName});
    if (!person) return null;
    return {...person, sessions: await announceSessionChange(store, userId)};
  });
