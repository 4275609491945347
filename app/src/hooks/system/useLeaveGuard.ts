import {useNavigation, usePreventRemove} from '@react-navigation/native';
import {useRef} from 'react';
import {useTranslation} from 'react-i18next';
import {useConfirm} from 'src/contexts/DialogContext';

/** Asks before unsaved text is lost. Returns a way to leave without asking. */
export const useLeaveGuard = (hasUnsavedText: boolean): (() => void) => {
  const {t} = useTranslation();
  const navigation = useNavigation();
  const confirm = useConfirm();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedText, async ({data}) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: t('discard.title'),
        confirmLabel: t('discard.confirm'),
        cancelLabel: t('discard.keep'),
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
    navigation.goBack();
  };
};
