import {type Article, HOUR, turnsBreaking} from '@safety/core';
import {i18n} from 'src/i18n';
import {type Feed, listedIn} from 'src/redux/community/feed';

import {ring, takeDown} from '../ring';
import type {Scope} from '../scope';

const MISSED_NEWS_RINGS_FOR_MS = 6 * HOUR;
const MOST_MISSED_PLAIN_ITEMS = 3;

const isBreaking = ({urgency}: Article) => urgency === 'breaking';

// Two ids, so that an item which rang as plain news rings again as breaking.
const plainIdOf = (articleId: string) => `${articleId}:plain`;

export const ringArticle = (scope: Scope, article: Article): void => {
  const {id, title, source} = article;
  const target = {screen: 'article', articleId: id} as const;
  if (isBreaking(article)) {
    takeDown(scope, plainIdOf(id));
    ring(scope, {
      id,
      title: i18n.t('news.breakingTitle', {title}),
      body: source,
      channel: 'breaking',
      target,
    });
  } else if (scope.store.getState().me.profile?.newsPush) {
    ring(scope, {
      id: plainIdOf(id),
      title,
      body: source,
      channel: 'notices',
      target,
    });
  }
};

export const takeDownArticle = (scope: Scope, articleId: string): void =>
  [articleId, plainIdOf(articleId)].forEach(id => takeDown(scope, id));

/** Rings what a refetch found new. The first fetch of a sign-in rings nothing. */
export const ringMissedNews = (scope: Scope, before: Feed<Article>): void => {
  if (before.fetchedAt === null) return;
  const since = scope.clock.now() - MISSED_NEWS_RINGS_FOR_MS;
  const missed = listedIn(scope.store.getState().news).filter(article => {
    if (Date.parse(article.correctedAt ?? article.publishedAt) < since) {
      return false;
    }
    const held = before.items.find(({id}) => id === article.id);
    return held
      ? turnsBreaking(held, article)
      : article.position > (before.next ?? 0);
  });
  const plain = missed.filter(article => !isBreaking(article));
  // The newest breaking item rings last, and so lies on top.
  [...missed.filter(isBreaking), ...plain.slice(0, MOST_MISSED_PLAIN_ITEMS)]
    .reverse()
    .forEach(article => ringArticle(scope, article));
};
