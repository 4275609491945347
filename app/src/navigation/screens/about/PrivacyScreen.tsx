import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Row} from 'src/components/ui/Row';
import {Screen} from 'src/components/ui/Screen';
import type {ScreenProps} from 'src/navigation/routes';

import {Passage} from './Passage';

export const PrivacyScreen: FC<ScreenProps<'Privacy'>> = ({navigation}) => {
  const {t} = useTranslation();
  return (
    <Screen title={t('more.privacy')}>
      {Object.values(t('privacy', {returnObjects: true})).map(passage => (
        <Passage key={passage.title} {...passage} />
      ))}
      <Row
        icon="library-outline"
        title={t('more.credits')}
        onPress={() => navigation.navigate('Credits')}
      />
    </Screen>
  );
};
