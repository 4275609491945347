import type {FC} from 'react';
import {StaleBanner} from 'src/components/ui/StaleBanner';
import {useAppSelector} from 'src/redux/hooks';

export const FriendsStaleBanner: FC = () => (
  <StaleBanner updatedAt={useAppSelector(state => state.friends.fetchedAt)} />
);
