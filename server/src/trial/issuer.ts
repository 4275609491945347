import {MINUTE} from '@safety/core';
import {isNull} from 'drizzle-orm';
import {SignJWT, createLocalJWKSet, exportJWK, generateKeyPair} from 'jose';

import type {IdentityProvider} from '../auth/identity.ts';
import type {Context} from '../context.ts';
import {installation} from '../db/tables.ts';

export const TRIAL_PROVIDER = 'trial';

const ISSUER = 'urn:safety-community:trial';
const AUDIENCE = 'safety-community';
const ALGORITHM = 'ES256';
const TOKEN_LIFETIME_MS = 10 * MINUTE;

export type TrialIssuer = {
  provider: IdentityProvider;
  issue: (subject: string, nonce: string) => Promise<string>;
};

/** Stands in for Apple and Google. Trials on one database share its key. */
export const createTrialIssuer = async ({
  db,
  clock,
}: Context): Promise<TrialIssuer> => {
  const {privateKey} = await generateKeyPair(ALGORITHM, {extractable: true});
  await db
    .update(installation)
    .set({trialSigningKey: await exportJWK(privateKey)})
    .where(isNull(installation.trialSigningKey));
  const [row] = await db.select().from(installation);
  const signingKey = row!.trialSigningKey!;
  const {d: _secret, ...publicKey} = signingKey;

  return {
    provider: {
      name: TRIAL_PROVIDER,
      issuers: [ISSUER],
      audiences: [AUDIENCE],
      keys: createLocalJWKSet({keys: [publicKey]}),
    },
    issue: (subject, nonce) =>
      new SignJWT({nonce})
        .setProtectedHeader({alg: ALGORITHM})
        .setIssuer(ISSUER)
        .setAudience(AUDIENCE)
        .setSubject(subject)
        .setIssuedAt(new Date(clock()))
        .setExpirationTime(new Date(clock() + TOKEN_LIFETIME_MS))
        .sign(signingKey),
  };
};
