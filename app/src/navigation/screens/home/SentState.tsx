import {deriveStatus} from '@safety/core';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {IconLine} from 'src/components/ui/IconLine';
import {momentText} from 'src/helpers/timeText';
import {useFriendCount} from 'src/hooks/friends/useFriendCount';
import {useClockValue} from 'src/hooks/system/useClockValue';
import {useAppSelector} from 'src/redux/hooks';
import {selectConfirmedStatus} from 'src/redux/meSlice';
import type {MyCard} from 'src/redux/myCard';

const Unsent: FC = () => {
  const {t} = useTranslation();
  const confirmed = useAppSelector(selectConfirmedStatus);
  const text = useClockValue(now => {
    if (!confirmed) return t('card.unsentPlain');
    const {checkIn} = confirmed;
    const time = checkIn ? momentText(Date.parse(checkIn.expiresAt), now) : '';
    const status = t(`card.seenAs.${deriveStatus(confirmed, now)}`, {time});
    return t('card.unsent', {status});
  });
  return (
    <IconLine
      role="alert"
      icon="cloud-offline-outline"
      color="overdue"
      weight="600">
      {text}
    </IconLine>
  );
};

/** Whether friends see what the card shows, and what they see if not. */
export const SentState: FC<Pick<MyCard, 'sendState'>> = ({sendState}) => {
  const {t} = useTranslation();
  const hasNoFriends = useFriendCount() === 0;
  if (sendState === 'waiting' || sendState === 'unsaved') return <Unsent />;

  const sent = hasNoFriends ? 'card.sentNoFriends' : 'card.sent';
  return (
    <IconLine
      aria-live="polite"
      icon={sendState === 'sent' ? 'checkmark-done' : 'arrow-up-circle-outline'}
      color="secondary">
      {t(sendState === 'sent' ? sent : 'card.sending')}
    </IconLine>
  );
};
