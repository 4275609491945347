import type {Entry, Removal} from '@safety/core';
import {newsSlice, sheltersSlice, threadsSlice} from 'src/redux/community';
import type {FeedSlice, Saved} from 'src/redux/community/feedSlice';

import type {Scope} from '../scope';
import {type FeedSource, refreshFeed} from './fetchFeed';
import {ringArticle, ringMissedNews, takeDownArticle} from './ringNews';
import {newsSource, sheltersSource, threadsSource} from './sources';

/** Opens a feed on its saved copy, and keeps that copy current. */
const openFeed = <Item extends Entry>(
  scope: Scope,
  source: FeedSource<Item>,
  slice: FeedSlice<Item>,
  {items, next, listVersion, fetchedAt}: Saved<Item>,
) => {
  source.change({
    kind: 'restored',
    saved: {items, next, listVersion, fetchedAt},
  });
  scope.watch(source.read, () =>
    scope.store.dispatch(slice.save(source.read())),
  );
  return {
    read: source.read,
    refresh: () => refreshFeed(source, scope.clock),
    receive: (item: Item) => source.change({kind: 'received', items: [item]}),
    remove: (removal: Removal) => source.change({kind: 'removed', removal}),
  };
};

/** Keeps shelters, news and threads current, and rings the news. */
export const syncCommunity = (scope: Scope): void => {
  const {socket, store} = scope;
  const {savedShelters, savedNews, savedThreads} = store.getState();

  const shelters = openFeed(
    scope,
    sheltersSource(scope),
    sheltersSlice,
    savedShelters,
  );
  scope.catchUpJob(shelters.refresh);
  socket.on('shelter:update', shelters.receive);
  socket.on('shelter:removed', shelters.remove);

  const threads = openFeed(
    scope,
    threadsSource(scope),
    threadsSlice,
    savedThreads,
  );
  scope.catchUpJob(threads.refresh);
  socket.on('thread:update', threads.receive);
  socket.on('thread:removed', threads.remove);

  const news = openFeed(scope, newsSource(scope), newsSlice, savedNews);
  scope.catchUpJob(async () => {
    const before = news.read();
    await news.refresh();
    ringMissedNews(scope, before);
  });
  socket.on('article:update', news.receive);
  scope.atEnd(
    scope.push.onMessage(message => {
      if (message.kind !== 'article') return;
      const {article} = message;
      news.receive(article);
      if (!(article.id in news.read().removedAt)) ringArticle(scope, article);
    }),
  );
  socket.on('article:removed', removal => {
    news.remove(removal);
    takeDownArticle(scope, removal.id);
  });
};
