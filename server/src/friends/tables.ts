import {index, pgTable, primaryKey, text} from 'drizzle-orm/pg-core';

import {ownerId} from '../account/tables.ts';
import {instant} from '../db/columns.ts';

/** Two rows a friendship, one each way. Alert receipts and notices go with them. */
export const friendships = pgTable(
  'friendships',
  {
    userId: ownerId(),
    friendId: ownerId(),
    createdAt: instant().notNull(),
    /** When `userId` last asked `friendId` to check in. */
    nudgedAt: instant(),
  },
  table => [
    primaryKey({columns: [table.userId, table.friendId]}),
    index().on(table.friendId),
  ],
);

export const friendCodes = pgTable('friend_codes', {
  userId: ownerId().primaryKey(),
  code: text().notNull().unique(),
  expiresAt: instant().notNull(),
});

export const codeAttempts = pgTable(
  'code_attempts',
  {userId: ownerId(), attemptedAt: instant().notNull()},
  table => [index().on(table.userId)],
);
