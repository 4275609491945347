import {boolean, jsonb, pgTable, text} from 'drizzle-orm/pg-core';
import type {JWK} from 'jose';

export type Mode = 'trial' | 'production';

/** One row, written at the first start. */
export const installation = pgTable('installation', {
  singleton: boolean().primaryKey().default(true),
  mode: text().$type<Mode>().notNull(),
  trialSigningKey: jsonb().$type<JWK>(),
});
