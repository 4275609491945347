import {
  PAGE_SIZES,
  articleSchema,
  shelterSchema,
  threadSchema,
} from '@safety/core';

import {createFeedSlice} from './feedSlice';

const SAVED_SHELTERS = 3000;

export const sheltersSlice = createFeedSlice(
  'shelters',
  shelterSchema,
  SAVED_SHELTERS,
);
export const newsSlice = createFeedSlice(
  'news',
  articleSchema,
  PAGE_SIZES.articles,
);
export const threadsSlice = createFeedSlice(
  'threads',
  threadSchema,
  PAGE_SIZES.threads,
);

export const communityEntries = {
  shelters: sheltersSlice.liveEntry,
  savedShelters: sheltersSlice.savedEntry,
  news: newsSlice.liveEntry,
  savedNews: newsSlice.savedEntry,
  threads: threadsSlice.liveEntry,
  savedThreads: threadsSlice.savedEntry,
};
