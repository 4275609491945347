import {eq} from 'drizzle-orm';

import {leaveCommunity} from '../admin/index.ts';
import type {IdentityProvider} from '../auth/identity.ts';
import {announceSessionChange} from '../auth/sessions.ts';
import {identities} from '../auth/tables.ts';
import type {Context} from '../context.ts';
import {unlinkFriends} from '../friends/friendships.ts';
import {commitThenEmit} from '../realtime/commitThenEmit.ts';
import {lockCaller, lockPeople, readFriendIds} from '../status/person.ts';
import {profiles} from './tables.ts';

export const deleteAccount = async (
  context: Context,
  userId: string,
  providers: IdentityProvider[],
): Promise<void> => {
  const deleted = await commitThenEmit(context, async change => {
    // Everyone at once, in lock order. The friends are then read again, since
    // only now can they no longer change.
    await lockPeople(change, [
      userId,
      ...(await readFriendIds(change, userId)),
    ]);
    const [person] = await lockCaller(change, userId);
    const friends = await lockPeople(
      change,
      await readFriendIds(change, userId),
    );
    await unlinkFriends(change, person, friends, context.clock());

    const tellCommunity = await leaveCommunity(change, context, userId);
    const sessions = await announceSessionChange(change, userId);
    const signIns = await change.db
      .delete(identities)
      .where(eq(identities.userId, userId))
      .returning();
    await change.db.delete(profiles).where(eq(profiles.id, userId));
    return {tellCommunity, sessions, signIns};
  });
  context.sessions.forget(deleted.sessions);
  deleted.tellCommunity();

  // The account is gone whether or not the provider answers.
  for (const {provider, refreshToken} of deleted.signIns) {
    if (!refreshToken) continue;
    await providers
      .find(({name}) => name === provider)
      ?.grants?.revoke(refreshToken)
      .catch((err: unknown) =>
        context.log.warn({err}, 'could not revoke a sign-in'),
      );
  }
};
