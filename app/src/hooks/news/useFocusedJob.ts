import {useFocusEffect} from '@react-navigation/native';
import {useCallback, useRef} from 'react';
import {rethrowUnlessFinal} from 'src/apis/client';
import {useAccount} from 'src/contexts/RuntimeContext';
import {type Job, createJob} from 'src/sync/job';

/**
 * A screen's own catching up: runs `work` when the screen comes to the front and
 * after each gap in the connection, with retries. Returns a way to run it now.
 */
export const useFocusedJob = (work: () => Promise<unknown>): (() => void) => {
  const {store} = useAccount();
  const current = useRef<Job>(null);

  useFocusEffect(
    useCallback(() => {
      const job = createJob(() => work().catch(rethrowUnlessFinal));
      current.current = job;
      let coveredGaps = 0;
      const catchUp = () => {
        const {gaps} = store.getState().connection;
        if (gaps !== coveredGaps) void job.run();
        coveredGaps = gaps;
      };
      catchUp();
      const unsubscribe = store.subscribe(catchUp);
      return () => {
        unsubscribe();
        void job.stop();
      };
    }, [work, store]),
  );

  return useCallback(() => void current.current?.run(), []);
};
