import type {FriendCode} from '@safety/core';
import {useEffect, useState} from 'react';
import {postFriendCode} from 'src/apis/friends';
import {useAccount} from 'src/contexts/RuntimeContext';
import {errorText} from 'src/helpers/errorText';
import {useClockValue} from 'src/hooks/system/useClockValue';
import {useAppSelector} from 'src/redux/hooks';
import {createJob} from 'src/sync/job';

/** My live code, replaced as it expires. An expired one is never shown. */
export const useFriendCode = (): {
  code: FriendCode | null;
  error: string | null;
} => {
  const {http} = useAccount();
  const isSocketUp = useAppSelector(state => state.connection.isSocketUp);
  const [latest, setLatest] = useState<FriendCode | null>(null);
  const [failure, setFailure] = useState<unknown>(null);
  const isLive = useClockValue(
    now => latest !== null && now < Date.parse(latest.expiresAt),
  );
  // After a failure, a returning connection tries again without waiting.
  const retryKey = failure !== null && isSocketUp;

  useEffect(() => {
    if (isLive) return;
    const job = createJob(async () => {
      try {
        setLatest(await postFriendCode(http));
        setFailure(null);
      } catch (error) {
        setFailure(error);
        throw error;
      }
    });
    void job.run();
    return () => void job.stop();
  }, [http, isLive, latest, retryKey]);

  return {
    code: isLive ? latest : null,
    error: failure === null ? null : errorText(failure),
  };
};
