import {useAppSelector} from 'src/redux/hooks';

export const useIsAdmin = (): boolean =>
  useAppSelector(state => state.me.profile?.role === 'admin');
