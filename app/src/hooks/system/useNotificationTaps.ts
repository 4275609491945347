import {useNavigation} from '@react-navigation/native';
import {useEffect} from 'react';
import {CheckInSheet} from 'src/components/sheets/CheckInSheet';
import {useOpenAlert} from 'src/contexts/AlertContext';
import {useAccount} from 'src/contexts/RuntimeContext';
import {useSheets} from 'src/contexts/SheetContext';

/** Leads a tapped notification to its screen, the one that launched the app too. */
export const useNotificationTaps = (): void => {
  const {push} = useAccount();
  const {navigate} = useNavigation();
  const {openSheet, closeSheet} = useSheets();
  const openAlert = useOpenAlert();

  useEffect(
    () =>
      push.onOpen(target => {
        if (target.screen === 'alert') return openAlert(target.alertId);
        if (target.screen === 'checkIn') {
          return openSheet(CheckInSheet, {mode: 'active'});
        }
        if (target.screen === 'home') return;
        closeSheet();
        if (target.screen === 'friend') {
          navigate('Friend', {userId: target.userId});
        } else {
          navigate('Article', {articleId: target.articleId});
        }
      }),
    [push, navigate, openSheet, closeSheet, openAlert],
  );
};
