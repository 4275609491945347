import {SECOND} from '@safety/core';
import {useEffect, useState} from 'react';
import {selectIsLive} from 'src/redux/connectionSlice';
import {useAppSelector} from 'src/redux/hooks';

/** True after a second without a live connection, so that a blip shows no banner. */
export const useIsStale = (): boolean => {
  const isLive = useAppSelector(selectIsLive);
  const [hasLasted, setHasLasted] = useState(false);
  useEffect(() => {
    if (isLive) return;
    const timer = setTimeout(() => setHasLasted(true), SECOND);
    return () => {
      clearTimeout(timer);
      setHasLasted(false);
    };
  }, [isLive]);
  return hasLasted && !isLive;
};
