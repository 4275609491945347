import {type Status, deriveStatus} from '@safety/core';
import {useMemo} from 'react';
import {type Entry, arrangeFriends} from 'src/helpers/overview';
import {useClockValue} from 'src/hooks/system/useClockValue';
import {useAppSelector} from 'src/redux/hooks';

/** My friends, worst first. A tick that changes no status redraws nothing. */
export const useOverview = (): Entry[] => {
  const byId = useAppSelector(state => state.friends.byId);
  const people = useMemo(() => Object.values(byId), [byId]);
  const statuses = useClockValue(now =>
    people.map(person => deriveStatus(person, now)).join(),
  );
  return useMemo(
    () => arrangeFriends(people, statuses.split(',') as Status[]),
    [people, statuses],
  );
};
