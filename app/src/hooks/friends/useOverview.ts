import {lruMemoize} from '@reduxjs/toolkit';
import {type PersonStatus, type Status, deriveStatus} from '@safety/core';
import {useCallback, useContext, useMemo, useSyncExternalStore} from 'react';
import {useAccount} from 'src/contexts/RuntimeContext';
import {VisibilityContext} from 'src/contexts/VisibilityContext';
import {type Entry, arrangeFriends} from 'src/helpers/overview';

// Shared, so that the list, the counts and the badge sort once between them.
const arrange = lruMemoize(
  (byId: Record<string, PersonStatus>, statuses: string) =>
    arrangeFriends(Object.values(byId), statuses.split(',') as Status[]),
);

/**
 * Something plain worked out from my friends, who come worst first. The
 * component redraws only when that changes, and never while it is hidden.
 */
export const useOverview = <Value>(
  select: (entries: Entry[]) => Value,
): Value => {
  const {store, clock} = useAccount();
  const isVisible = useContext(VisibilityContext);

  const subscribe = useCallback(
    (onChange: () => void) => {
      const stops = isVisible
        ? [store.subscribe(onChange), clock.onTick(onChange)]
        : [];
      return () => stops.forEach(stop => stop());
    },
    [store, clock, isVisible],
  );
  // As JSON, so that an equal result counts as no change.
  const json = useSyncExternalStore(subscribe, () => {
    const {byId} = store.getState().friends;
    const now = clock.now();
    const statuses = Object.values(byId).map(person =>
      deriveStatus(person, now),
    );
    return JSON.stringify(select(arrange(byId, statuses.join())));
  });
  return useMemo(() => JSON.parse(json) as Value, [json]);
};
