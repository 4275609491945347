import {
  PAGE_SIZES,
  type Removal,
  type Thread,
  type ThreadFields,
  type ThreadList,
  type ThreadQuery,
} from '@safety/core';
import {eq, sql} from 'drizzle-orm';

import {
  type Saved,
  deleteUnlessStale,
  findEntry,
  insertOnce,
  refuse,
  updateUnlessStale,
} from '../admin/edits.ts';
import {readPage} from '../admin/paging.ts';
import type {Context} from '../context.ts';
import type {Store} from '../db/database.ts';
import {notFound} from '../http/refusal.ts';
import {articles} from '../news/tables.ts';
import {announceQueueChange} from './rooms.ts';
import {threads} from './tables.ts';

type Row = typeof threads.$inferSelect;

const toThread = (row: Row): Thread => ({
  ...row,
  createdAt: row.createdAt.toISOString(),
});

export const listThreads = async (
  {db}: Context,
  {before, articleId}: ThreadQuery,
): Promise<ThreadList> => {
  const {rows, next} = await readPage(db.select().from(threads), {
    position: threads.position,
    size: PAGE_SIZES.threads,
    before,
    only: articleId ? eq(threads.articleId, articleId) : undefined,
  });
  return {threads: rows.map(toThread), next};
};

export const readThread = async (
  store: Store,
  id: string,
  lock?: 'share',
): Promise<Thread> => {
  const row = await findEntry(store, threads, id, lock);
  if (!row) throw notFound('thread');
  return toThread(row);
};

const saveThread = async (
  {transaction, clock, realtime}: Context,
  {articleId}: ThreadFields,
  write: (store: Store, now: number) => Promise<Saved<Row>>,
): Promise<Thread> => {
  const {row, hasChanged} = await transaction(async store => {
    if (articleId && !(await findEntry(store, articles, articleId, 'share'))) {
      throw refuse(422, 'article_missing', 'articleId: no such article');
    }
    return write(store, clock());
  });
  const thread = toThread(row);
  if (hasChanged) realtime.toAll().emit('thread:update', thread);
  return thread;
};

export const createThread = (
  context: Context,
  fields: ThreadFields & {id?: string},
): Promise<Thread> =>
  saveThread(context, fields, (store, now) =>
    insertOnce(store, threads, fields, {createdAt: new Date(now)}, now),
  );

export const editThread = (
  context: Context,
  edit: ThreadFields & Removal,
): Promise<Thread> =>
  saveThread(context, edit, (store, now) =>
    updateUnlessStale(store, threads, edit, {}, now),
  );

export const deleteThread = async (
  context: Context,
  target: Removal,
): Promise<Removal> => {
  const {row, removal} = await context.transaction(store =>
    deleteUnlessStale(store, threads, target, context.clock()),
  );
  if (row) {
    context.realtime.toAll().emit('thread:removed', removal);
    announceQueueChange(context);
  }
  return removal;
};

/** A thread outlives its article, since people's messages are in it. */
export const detachThreads = async (
  {db}: Store,
  articleId: string,
  now: number,
): Promise<Thread[]> => {
  const rows = await db
    .update(threads)
    .set({
      articleId: null,
      version: sql`greatest(${threads.version} + 1, ${now})`,
    })
    .where(eq(threads.articleId, articleId))
    .returning();
  return rows.map(toThread);
};
