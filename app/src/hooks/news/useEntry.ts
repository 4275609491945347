import type {Entry} from '@safety/core';
import {useCallback, useState} from 'react';
import {ApiError, type Http} from 'src/apis/client';
import {useAccount} from 'src/contexts/RuntimeContext';
import type {StoredSource} from 'src/sync/community/sources';

import {useStoredFeed} from './useFeed';
import {useFocusedJob} from './useFocusedJob';

export type EntryView<Item> = {
  /** Missing while it loads, and once it is gone. */
  item: Item | undefined;
  isGone: boolean;
  hasFailed: boolean;
  fetchedAt: number | null;
  refetch(): void;
};

/** One entry of a stored feed, fetched by itself when the feed does not reach it. */
export const useEntry = <Item extends Entry>(
  sourceOf: StoredSource<Item>,
  get: (http: Http, id: string) => Promise<Item>,
  id: string,
): EntryView<Item> => {
  const {http} = useAccount();
  const {feed, change} = useStoredFeed(sourceOf);
  const held = feed.items.find(item => item.id === id);
  const isHeld = held !== undefined;
  const [outcome, setOutcome] = useState<'gone' | 'failed' | null>(null);

  // A refetch of the feed drops what lies beyond its pages, for a moment.
  const [lastHeld, setLastHeld] = useState(held);
  if (held && held !== lastHeld) setLastHeld(held);

  const refetch = useFocusedJob(
    useCallback(async () => {
      if (isHeld) return;
      try {
        change({kind: 'received', items: [await get(http, id)]});
        setOutcome(null);
      } catch (error) {
        const isGone = error instanceof ApiError && error.code === 'not_found';
        setOutcome(last => (isGone || last === 'gone' ? 'gone' : 'failed'));
        throw error;
      }
    }, [isHeld, change, get, http, id]),
  );

  const isGone = !isHeld && (outcome === 'gone' || id in feed.removedAt);
  return {
    item: isGone || lastHeld?.id !== id ? held : lastHeld,
    isGone,
    hasFailed: isHeld ? feed.hasFailed : outcome === 'failed',
    fetchedAt: feed.fetchedAt,
    refetch,
  };
};
