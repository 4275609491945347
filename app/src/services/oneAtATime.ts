type Queue = <Result>(task: () => Promise<Result>) => Promise<Result>;

/** Runs tasks in the order they were given. A failure stops no later task. */
export const oneAtATime = (): Queue => {
  let last: Promise<unknown> = Promise.resolve();
  return task => {
    const result = last.then(task);
    last = result.catch(() => undefined);
    return result;
  };
};
