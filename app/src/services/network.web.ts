import type {Lifecycle} from './types';

/** Also reports the present state, soon after subscribing. */
export const onNetworkChange: Lifecycle['onNetworkChange'] = listener => {
  const subscription = new AbortController();
  const {signal} = subscription;
  const report = (): void => {
    if (!signal.aborted) listener(navigator.onLine);
  };
  window.addEventListener('online', report, {signal});
  window.addEventListener('offline', report, {signal});
  void Promise.resolve().then(report);
  return () => subscription.abort();
};
