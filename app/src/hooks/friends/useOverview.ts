import {lruMemoize} from '@reduxjs/toolkit';
import {type PersonStatus, type Status, deriveStatus} from '@safety/core';
import {type Entry, arrangeFriends} from 'src/helpers/overview';
import {useClockValue} from 'src/hooks/system/useClockValue';
import {useAppSelector} from 'src/redux/hooks';

// Shared, so that the list, the summary and the badge sort once between them.
const arrange = lruMemoize(
  (byId: Record<string, PersonStatus>, statuses: string) =>
    arrangeFriends(Object.values(byId), statuses.split(',') as Status[]),
);

/** My friends, worst first. A tick that changes no status redraws nothing. */
export const useOverview = (): Entry[] => {
  const byId = useAppSelector(state => state.friends.byId);
  const statuses = useClockValue(now =>
    Object.values(byId)
      .map(person => deriveStatus(person, now))
      .join(),
  );
  return arrange(byId, statuses);
};
