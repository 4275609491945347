import type {ProfileChanges} from '@safety/core';
import {putProfile} from 'src/apis/profile';
import {useAccount} from 'src/contexts/RuntimeContext';
import {profileReceived} from 'src/redux/meSlice';

export const useProfileChange = (): ((
  changes: ProfileChanges,
) => Promise<void>) => {
  const {http, store} = useAccount();
  return async changes => {
    store.dispatch(profileReceived(await putProfile(http, changes)));
  };
};
