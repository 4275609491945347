import {SECOND} from '@safety/core';

const SHUTDOWN_LIMIT_MS = 10 * SECOND;

/** Ctrl+C can arrive twice, from the terminal and from npm: `stop` runs once. */
export const onStopSignal = (stop: () => void): void => {
  let stopping = false;
  for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) {
    process.on(signal, () => {
      if (stopping) return;
      stopping = true;
      setTimeout(() => process.exit(1), SHUTDOWN_LIMIT_MS).unref();
      stop();
    });
  }
};
