import {useCapabilities} from 'src/hooks/session/useCapabilities';
import {useAppSelector} from 'src/redux/hooks';
import {selectProfile} from 'src/redux/meSlice';

/** `none` until both the server's offer and my profile are known. */
export const useTipOffer = (): 'none' | 'open' | 'tipped' => {
  const capabilities = useCapabilities();
  const adFree = useAppSelector(state => selectProfile(state)?.adFree);
  const takesTips = typeof capabilities === 'object' && capabilities.tips;
  if (!takesTips || adFree === undefined) return 'none';
  return adFree ? 'tipped' : 'open';
};
