import type {Logger} from 'pino';

import type {Sessions} from './auth/sessions.ts';
import type {Database} from './db/database.ts';
import type {Realtime} from './realtime/realtime.ts';

/** Epoch milliseconds. The server's only source of time: never SQL `now()`. */
export type Clock = () => number;

export type Context = Pick<Database, 'db' | 'run' | 'transaction'> & {
  clock: Clock;
  log: Logger;
  realtime: Realtime;
  sessions: Sessions;
};
