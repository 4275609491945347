import {
  type Article,
  type ArticleFields,
  type ArticleList,
  PAGE_SIZES,
  type Removal,
  turnsBreaking,
} from '@safety/core';

import {
  type Saved,
  deleteUnlessStale,
  findEntry,
  insertOnce,
  updateUnlessStale,
} from '../admin/edits.ts';
import {readPage} from '../admin/paging.ts';
import type {Context} from '../context.ts';
import {notFound} from '../http/refusal.ts';
import {detachThreads} from '../threads/threads.ts';
import {articles} from './tables.ts';

type Row = typeof articles.$inferSelect;

const toArticle = (row: Row): Article => ({
  ...row,
  publishedAt: row.publishedAt.toISOString(),
  correctedAt: row.correctedAt?.toISOString() ?? null,
});

export const listArticles = async (
  {db}: Context,
  before: number | undefined,
): Promise<ArticleList> => {
  const {rows, next} = await readPage(db.select().from(articles), {
    position: articles.position,
    size: PAGE_SIZES.articles,
    before,
  });
  return {articles: rows.map(toArticle), next};
};

export const readArticle = async (
  context: Context,
  id: string,
): Promise<Article> => {
  const row = await findEntry(context, articles, id);
  if (!row) throw notFound('article');
  return toArticle(row);
};

/** One broadcast, however many people there are. Each phone decides whether to ring. */
const announce = (
  {realtime}: Context,
  {row, before, hasChanged}: Saved<Row>,
): Article => {
  const article = toArticle(row);
  if (hasChanged) {
    const isNews = !before || turnsBreaking(before, row);
    realtime.toAll().emit(isNews ? 'article:new' : 'article:update', article);
  }
  return article;
};

export const publishArticle = async (
  context: Context,
  verifiedBy: string,
  fields: ArticleFields & {id?: string},
): Promise<Article> => {
  const now = context.clock();
  const stamps = {verifiedBy, publishedAt: new Date(now)};
  return announce(
    context,
    await insertOnce(context, articles, fields, stamps, now),
  );
};

export const correctArticle = async (
  context: Context,
  verifiedBy: string,
  edit: ArticleFields & Removal,
): Promise<Article> => {
  const now = context.clock();
  const stamps = {verifiedBy, correctedAt: new Date(now)};
  return announce(
    context,
    await context.transaction(store =>
      updateUnlessStale(store, articles, edit, stamps, now),
    ),
  );
};

export const withdrawArticle = async (
  {transaction, clock, realtime}: Context,
  target: Removal,
): Promise<Removal> => {
  const {row, removal, detached} = await transaction(async store => ({
    detached: await detachThreads(store, target.id, clock()),
    ...(await deleteUnlessStale(store, articles, target, clock())),
  }));
  if (row) realtime.toAll().emit('article:removed', removal);
  for (const thread of detached) realtime.toAll().emit('thread:update', thread);
  return removal;
};
