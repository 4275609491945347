import {useState} from 'react';
import {ApiError} from 'src/apis/client';
import {postNonce, postSession, postTrialIdentity} from 'src/apis/session';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {type Action, useAction} from 'src/hooks/system/useAction';
import {requestIdentity} from 'src/services/identity';
import type {PlatformIdentity} from 'src/services/types';

type SignIn = {
  /** With a subject, through the trial's issuer; without, through the platform's. */
  begin: Action<[trialSubject?: string]>;
  /** A first sign-in, waiting for its display name. */
  newcomer: PlatformIdentity | null;
  finish: Action<[displayName: string]>;
  startOver(): void;
};

export const useSignIn = (): SignIn => {
  const {publicHttp, signIn} = useRuntime();
  const [newcomer, setNewcomer] = useState<PlatformIdentity | null>(null);

  const openSession = async (
    {identityToken, authorizationCode}: PlatformIdentity,
    displayName?: string,
  ) =>
    signIn(
      await postSession(publicHttp, {
        identityToken,
        authorizationCode,
        displayName,
      }),
    );

  const begin = useAction(async (subject?: string) => {
    const {nonce} = await postNonce(publicHttp);
    const identity = await (subject
      ? postTrialIdentity(publicHttp, {subject, nonce})
      : requestIdentity(nonce));
    if (!identity) return;
    await openSession(identity).catch((error: unknown) => {
      const needsName =
        error instanceof ApiError && error.code === 'name_required';
      if (!needsName) throw error;
      setNewcomer(identity);
    });
  });
  const finish = useAction(async (displayName: string) => {
    if (newcomer) await openSession(newcomer, displayName);
  });

  return {
    begin,
    newcomer,
    finish,
    startOver() {
      finish.clearError();
      setNewcomer(null);
    },
  };
};
