import type {Logger} from 'pino';

export type Stop = () => Promise<void>;

/** Runs `work` with a pause of real time between runs, so they never overlap. */
export const repeat = (
  name: string,
  pauseMs: number,
  log: Logger,
  work: () => unknown,
): Stop => {
  let running = Promise.resolve();
  let failing = false;
  let stopped = false;

  const runOnce = async () => {
    try {
      await work();
      failing = false;
    } catch (err) {
      if (!failing) log.error({err}, `${name} failed and will be retried`);
      failing = true;
    }
    if (!stopped) timer.refresh();
  };
  const timer = setTimeout(() => (running = runOnce()), pauseMs);

  return () => {
    stopped = true;
    clearTimeout(timer);
    return running;
  };
};
