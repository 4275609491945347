import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Screen} from 'src/components/ui/Screen';

export const GuidesScreen: FC = () => (
  <Screen title={useTranslation().t('tabs.Guides')} />
);
