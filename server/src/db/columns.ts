import {timestamp} from 'drizzle-orm/pg-core';

/** A point in time, read and written as a Date. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from it
export const instant = () => timestamp({withTimezone: true, precision: 3});
