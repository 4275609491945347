import type {Profile, ProfileChanges} from '@safety/core';
import {eq} from 'drizzle-orm';

import type {Context} from '../context.ts';
import {commitThenEmit} from '../realtime/commitThenEmit.ts';
import {lockCaller, publishStatus} from '../status/person.ts';
import {readProfile} from './profile.ts';
import {profiles} from './tables.ts';

export const changeProfile = (
  context: Context,
  userId: string,
  changes: ProfileChanges,
): Promise<Profile> =>
  commitThenEmit(context, async change => {
    const [before] = await lockCaller(change, userId);
    if (Object.keys(changes).length > 0) {
      await change.db
        .update(profiles)
        .set(changes)
        .where(eq(profiles.id, userId));
    }
    const profile = await readProfile(change, userId);
    if (profile.displayName !== before.displayName) {
      await publishStatus(change, before, context.clock());
    }
    return profile;
  });
