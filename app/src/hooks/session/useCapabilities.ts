import type {Capabilities} from '@safety/core';
import {useEffect, useState} from 'react';
import {getCapabilities} from 'src/apis/session';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {createJob} from 'src/sync/job';

/** What the server offers. Keeps asking until it answers. */
export const useCapabilities = (): Capabilities | 'loading' | 'unreachable' => {
  const {publicHttp} = useRuntime();
  const [capabilities, setCapabilities] =
    useState<ReturnType<typeof useCapabilities>>('loading');

  useEffect(() => {
    const job = createJob(() =>
      getCapabilities(publicHttp).then(setCapabilities, (error: unknown) => {
        setCapabilities('unreachable');
        throw error;
      }),
    );
    void job.run();
    return () => void job.stop();
  }, [publicHttp]);

  return capabilities;
};
