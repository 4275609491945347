import type {Capabilities} from '@safety/core';
import {useEffect, useState} from 'react';
import {getCapabilities} from 'src/apis/session';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {capabilitiesFetched} from 'src/redux/deviceStore';
import {createJob} from 'src/sync/job';

import {useDeviceSelector} from './useDeviceSelector';

/** What the server offers: the last answer at once, while it asks again. */
export const useCapabilities = (): Capabilities | 'loading' | 'unreachable' => {
  const {publicHttp, device} = useRuntime();
  const capabilities = useDeviceSelector(state => state.server.capabilities);
  const [hasFailed, setFailed] = useState(false);

  useEffect(() => {
    const job = createJob(async () => {
      try {
        device.dispatch(capabilitiesFetched(await getCapabilities(publicHttp)));
      } catch (error) {
        setFailed(true);
        throw error;
      }
    });
    void job.run();
    return () => void job.stop();
  }, [publicHttp, device]);

  return capabilities ?? (hasFailed ? 'unreachable' : 'loading');
};
