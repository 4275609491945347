import type {Article} from '@safety/core';
import {index, pgTable, text, uuid} from 'drizzle-orm/pg-core';

import {profiles} from '../account/tables.ts';
import {entryColumns} from '../admin/columns.ts';
import {instant} from '../db/columns.ts';

export const articles = pgTable(
  'articles',
  {
    ...entryColumns(),
    title: text().notNull(),
    body: text().notNull(),
    source: text().notNull(),
    urgency: text().$type<Article['urgency']>().notNull(),
    publishedAt: instant().notNull(),
    correctedAt: instant(),
    verifiedBy: uuid().references(() => profiles.id, {onDelete: 'set null'}),
  },
  table => [index().on(table.position), index().on(table.verifiedBy)],
);
