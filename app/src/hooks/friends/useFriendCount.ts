import {useAppSelector} from 'src/redux/hooks';

/** Null until the list has loaded once. */
export const useFriendCount = (): number | null =>
  useAppSelector(({friends}) =>
    friends.fetchedAt === null ? null : Object.keys(friends.byId).length,
  );
