import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from 'src/components/indicators/Spinner';
import {ErrorText} from 'src/components/ui/ErrorText';
import {Row} from 'src/components/ui/Row';
import {useConfirm} from 'src/contexts/DialogContext';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {useAction} from 'src/hooks/system/useAction';
import {useAppSelector} from 'src/redux/hooks';
import {selectHasUnsent} from 'src/redux/outboxSlice';

export const LeaveRows: FC = () => {
  const {t} = useTranslation();
  const {signOut, deleteAccount} = useRuntime();
  const confirm = useConfirm();
  const hasUnsent = useAppSelector(selectHasUnsent);
  const deletion = useAction(deleteAccount);

  const askToSignOut = async () => {
    const isSure =
      !hasUnsent ||
      (await confirm({
        title: t('more.signOutTitle'),
        body: t('more.signOutBody'),
        confirmLabel: t('more.signOut'),
        isDestructive: true,
      }));
    if (isSure) await signOut();
  };
  const askToDelete = async () => {
    const isSure = await confirm({
      title: t('more.deleteTitle'),
      body: t('more.deleteBody'),
      confirmLabel: t('action.delete'),
      isDestructive: true,
    });
    if (isSure) await deletion.run();
  };

  return (
    <>
      <Row
        icon="log-out-outline"
        title={t('more.signOut')}
        end={null}
        onPress={askToSignOut}
      />
      <Row
        icon="trash-outline"
        color="danger"
        title={t('more.deleteAccount')}
        end={null}
        onPress={askToDelete}
      />
      {deletion.isBusy && <Spinner />}
      <ErrorText>{deletion.error}</ErrorText>
    </>
  );
};
