import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'src/components/ui/Screen';

import {Passage} from './Passage';

export const PrivacyScreen: FC = () => {
  const {t} = useTranslation();
  return (
    <Screen title={t('more.privacy')}>
      {Object.values(t('privacy', {returnObjects: true})).map(passage => (
        <Passage key={passage.title} {...passage} />
      ))}
    </Screen>
  );
};
