import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {useToast} from 'src/contexts/ToastContext';
import {regionText} from 'src/helpers/regionText';
import {EMERGENCY_NUMBER, useDial} from 'src/hooks/system/useDial';
import {useAppSelector} from 'src/redux/hooks';
import {selectMyCard} from 'src/redux/myCard';
import {composeSms} from 'src/services/links';

import {Button} from './Button';
import {ButtonRow} from './ButtonRow';

/** For when an alert cannot reach anyone: the dialer and the SMS composer. */
export const OtherWaysOut: FC<{note?: string | null}> = ({note}) => {
  const {t} = useTranslation();
  const dial = useDial();
  const toast = useToast();
  const {checkIn} = useAppSelector(selectMyCard);

  const sendSms = async () => {
    const region = checkIn && regionText(checkIn, {withCountry: true});
    const body = [
      t('emergency.smsBody'),
      note,
      region && t('emergency.smsRegion', {region}),
    ];
    if (!(await composeSms(body.filter(Boolean).join(' ')))) {
      toast(t('cannotOpen'));
    }
  };

  return (
    <ButtonRow>
      <Button
        isCompact
        icon="call"
        label={t('action.call999')}
        onPress={() => dial(EMERGENCY_NUMBER)}
      />
      <Button
        isCompact
        look="outline"
        label={t('emergency.sms')}
        onPress={sendSms}
      />
    </ButtonRow>
  );
};
