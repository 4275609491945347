import {trialIdentityRequestSchema, trialIdentitySchema} from '@safety/core';

import type {Scopes} from '../http/scopes.ts';
import type {TrialIssuer} from './issuer.ts';

export const addTrialRoutes = ({anyone}: Scopes, issuer: TrialIssuer): void => {
  anyone.post(
    '/trial/identity',
    {
      schema: {
        body: trialIdentityRequestSchema,
        response: {200: trialIdentitySchema},
      },
    },
    async ({body}) => ({
      identityToken: await issuer.issue(body.subject, body.nonce),
    }),
  );
};
