import type {Profile} from '@safety/core';
import {eq} from 'drizzle-orm';

import {type SessionKey, announceSessionChange} from '../auth/sessions.ts';
import type {Database, Store} from '../db/database.ts';
import {unauthorized} from '../http/refusal.ts';
import {profiles} from './tables.ts';

export const readProfile = async (
  {db}: Store,
  userId: string,
): Promise<Profile> => {
  const [row] = await db.select().from(profiles).where(eq(profiles.id, userId));
  if (!row) throw unauthorized();
  return {
    id: row.id,
    displayName: row.displayName,
    role: row.role,
    adFree: row.adFree,
    newsPush: row.newsPush,
    pushToken: row.pushToken,
    phoneShared: row.phoneShared,
    createdAt: row.createdAt.toISOString(),
  };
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
