import {DrizzleQueryError} from 'drizzle-orm';
import {type DestinationStream, type Logger, pino} from 'pino';

/** Drizzle's message and PostgreSQL's `detail` quote users' values: drop both. */
export const describeError = (thrown: unknown): Record<string, unknown> => {
  const error = thrown instanceof DrizzleQueryError ? thrown.cause : thrown;
  if (!(error instanceof Error)) return {message: 'unknown error'};
  const {name, message, stack, code} = error as NodeJS.ErrnoException;
  return {type: name, code, message, stack};
};

export const createLog = (level: string, stream?: DestinationStream): Logger =>
  pino({level, serializers: {err: describeError}}, stream);
