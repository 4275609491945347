import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Spinner} from 'src/components/indicators/Spinner';
import {Banner} from 'src/components/ui/Banner';
import {ErrorText} from 'src/components/ui/ErrorText';
import {useTipOffer} from 'src/hooks/tips/useTipOffer';
import {useTips} from 'src/hooks/tips/useTips';

/** The app's only advertisement. For Home and Map, away from Emergency. */
export const HouseBanner: FC = () => {
  const {t} = useTranslation();
  const offer = useTipOffer();
  const {run, isBusy, error} = useTips();
  if (offer !== 'open') return null;

  return (
    <Banner
      tone="plain"
      icon="heart-outline"
      message={t('tips.banner')}
      action={{
        label: t('tips.bannerAction'),
        onPress: () => void run('purchaseTip'),
      }}>
      {isBusy && <Spinner />}
      <ErrorText>{error}</ErrorText>
    </Banner>
  );
};
