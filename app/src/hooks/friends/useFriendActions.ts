import {useTranslation} from 'react-i18next';
import {deleteFriend, postFriend, postNudge} from 'src/apis/friends';
import {useAccount} from 'src/contexts/RuntimeContext';
import {useToast} from 'src/contexts/ToastContext';
import {type Action, useAction} from 'src/hooks/system/useAction';
import {friendRemoved} from 'src/redux/friendsSlice';

export const useRedeemCode = (): Action<[code: string]> => {
  const {t} = useTranslation();
  const {http, refetchFriends} = useAccount();
  const toast = useToast();
  return useAction(async (code: string) => {
    // Even a failed call may have linked us, if only its reply was lost.
    const friend = await postFriend(http, code).finally(() => {
      void refetchFriends();
    });
    toast(t('addFriend.connected', {name: friend.displayName}));
  });
};

export const useNudge = (userId: string): Action<[]> => {
  const {t} = useTranslation();
  const {http} = useAccount();
  const toast = useToast();
  return useAction(async () => {
    await postNudge(http, userId);
    toast(t('friend.asked'));
  });
};

export const useRemoveFriend = (userId: string): Action<[]> => {
  const {http, store} = useAccount();
  return useAction(async () =>
    store.dispatch(friendRemoved(await deleteFriend(http, userId))),
  );
};
