import {
  type PayloadActionCreator,
  type UnknownAction,
  createAction,
} from '@reduxjs/toolkit';
import type {Entry} from '@safety/core';
import {type ZodType, z} from 'zod';

import type {SliceEntry} from '../persistence';
import {
  EMPTY_FEED,
  type Feed,
  type FeedChange,
  listedIn,
  reduceFeed,
} from './feed';

export type Saved<Item> = Pick<
  Feed<Item>,
  'items' | 'next' | 'listVersion' | 'fetchedAt'
>;

export type FeedSlice<Item> = {
  /** All that this run has loaded. */
  liveEntry: SliceEntry<Feed<Item>>;
  /** Its newest part, for opening offline. */
  savedEntry: SliceEntry<Saved<Item>>;
  changed: PayloadActionCreator<FeedChange<Item>>;
  save(feed: Feed<Item>): UnknownAction;
};

/** Only `savedCount` entries are stored, since Android allows about 2 MB a key. */
export const createFeedSlice = <Item extends Entry>(
  name: string,
  itemSchema: ZodType<Item>,
  savedCount: number,
): FeedSlice<Item> => {
  const changed = createAction<FeedChange<Item>>(`${name}/changed`);
  const saved = createAction<Saved<Item>>(`${name}/saved`);

  const trim = (feed: Feed<Item>): Saved<Item> => {
    const listed = listedIn(feed);
    const items = listed.slice(0, savedCount);
    const {next, listVersion, fetchedAt} = feed;
    return items.length < listed.length
      ? {items, next: items.at(-1)!.position, listVersion: null, fetchedAt}
      : {items, next, listVersion, fetchedAt};
  };
  const nothingSaved = trim(EMPTY_FEED);

  return {
    changed,
    save: feed => saved(trim(feed)),
    liveEntry: {
      keep: 'memory',
      reducer: (feed = EMPTY_FEED, action) =>
        changed.match(action) ? reduceFeed(feed, action.payload) : feed,
    },
    savedEntry: {
      keep: 'cache',
      reducer: (state = nothingSaved, action) =>
        saved.match(action) ? action.payload : state,
      schema: z.object({
        items: z.array(itemSchema),
        next: z.number().nullable(),
        listVersion: z.number().nullable(),
        fetchedAt: z.number().nullable(),
      }),
    },
  };
};
