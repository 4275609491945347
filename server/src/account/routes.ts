import {profileChangesSchema, profileSchema} from '@safety/core';

import type {IdentityProvider} from '../auth/identity.ts';
import type {Context} from '../context.ts';
import {NO_CONTENT, type Scopes} from '../http/scopes.ts';
import {changeProfile} from './changes.ts';
import {deleteAccount} from './deletion.ts';
import {readProfile} from './profile.ts';

export const addAccountRoutes = (
  {member}: Scopes,
  context: Context,
  providers: IdentityProvider[],
): void => {
  const response = {200: profileSchema};

  member.get('/profile', {schema: {response}}, ({account}) =>
    readProfile(context, account.userId),
  );

  member.put(
    '/profile',
    {schema: {body: profileChangesSchema, response}},
    ({account, body}) => changeProfile(context, account.userId, body),
  );

  member.delete(
    '/account',
    {schema: {response: NO_CONTENT}},
    async ({account}, reply) => {
      await deleteAccount(context, account.userId, providers);
      return reply.code(204).send();
    },
  );
};
