import {index, pgTable, primaryKey, uuid} from 'drizzle-orm/pg-core';

import {ownerId} from '../account/tables.ts';
import {instant} from '../db/columns.ts';

/** Ids alone, to know a repeat. The current check-in is in `profiles`. */
export const checkInIds = pgTable(
  'check_in_ids',
  {userId: ownerId(), id: uuid().notNull(), receivedAt: instant().notNull()},
  table => [
    primaryKey({columns: [table.userId, table.id]}),
    index().using('brin', table.receivedAt),
  ],
);
