import {bigint, uuid} from 'drizzle-orm/pg-core';

/** The columns behind `Entry`. */
// eslint-disable-next-line @typescript-eslint/explicit-module-boundary-types -- Drizzle infers row types from it
export const entryColumns = () => ({
  id: uuid().primaryKey().defaultRandom(),
  position: bigint({mode: 'number'}).generatedAlwaysAsIdentity(),
  version: bigint({mode: 'number'}).notNull().default(0),
});
