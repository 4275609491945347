import type {ServerEvents} from '@safety/core';

import type {Context} from '../context.ts';
import type {Store} from '../db/database.ts';

type Tell = <Event extends keyof ServerEvents>(
  userIds: string[],
  event: Event,
  ...payload: Parameters<ServerEvents[Event]>
) => void;

/** A transaction whose events are held back until it has committed. */
export type Change = Store & {tell: Tell};

export const commitThenEmit = async <Result>(
  {transaction, realtime}: Context,
  work: (change: Change) => Promise<Result>,
): Promise<Result> => {
  const {result, emits} = await transaction(async store => {
    const held: (() => void)[] = [];
    const tell: Tell = (userIds, event, ...payload) =>
      held.push(() =>
        realtime.toUsers(userIds).emit(event, ...(payload as never)),
      );
    return {result: await work({...store, tell}), emits: held};
  });
  emits.forEach(emit => emit());
  return result;
};
