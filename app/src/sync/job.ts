import {SECOND} from '@safety/core';
import {ApiError} from 'src/apis/client';

const LONGEST_PAUSE_MS = 30 * SECOND;

/** Jitter keeps a whole country from retrying in the same instant. */
export const retryPause = (failures: number): number =>
  Math.min(LONGEST_PAUSE_MS, SECOND * 2 ** failures) * (1 - Math.random() / 2);

export type Job = {
  /** Resolves once an attempt that began after this call has ended. */
  run(): Promise<void>;
  /** Resolves once no attempt is under way. */
  stop(): Promise<void>;
};

/** Work that never overlaps itself, and is retried until it succeeds. */
export const createJob = (work: () => Promise<unknown>): Job => {
  let current: Promise<void> | null = null;
  let following: Promise<void> | null = null;
  let failures = 0;
  let isStopped = false;
  let timer: ReturnType<typeof setTimeout> | undefined;

  const attempt = async () => {
    clearTimeout(timer);
    try {
      if (!isStopped) await work();
      failures = 0;
    } catch (error) {
      const asked = error instanceof ApiError ? error.retryAfterMs : null;
      if (!isStopped) timer = setTimeout(run, asked ?? retryPause(failures++));
    }
  };

  function run(): Promise<void> {
    if (isStopped) return Promise.resolve();
    if (current) {
      following ??= current.then(() => {
        following = null;
        return run();
      });
      return following;
    }
    // Begun a microtask later, so that work may ask for itself again.
    current = Promise.resolve()
      .then(attempt)
      .then(() => {
        current = null;
      });
    return current;
  }

  return {
    run,
    async stop() {
      isStopped = true;
      clearTimeout(timer);
      await current;
    },
  };
};
