import {useRuntime} from 'src/contexts/RuntimeContext';
import {notificationPermissionRead} from 'src/redux/connectionSlice';
import {useAppDispatch, useAppSelector} from 'src/redux/hooks';
import type {Permission} from 'src/services/types';

/** The permission is null until it has been read. */
export const useNotificationPermission = (): {
  permission: Permission | null;
  ask(): Promise<void>;
} => {
  const {notifier} = useRuntime().services;
  const dispatch = useAppDispatch();
  return {
    permission: useAppSelector(state => state.connection.notifications),
    async ask() {
      dispatch(notificationPermissionRead(await notifier.requestPermission()));
    },
  };
};
