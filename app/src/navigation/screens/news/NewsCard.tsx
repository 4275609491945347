import type {Article} from '@safety/core';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {Pressable, StyleSheet} from 'react-native';
import {ClockText} from 'src/components/ui/ClockText';
import {agoText} from 'src/helpers/timeText';

import {UrgencyBadge} from './Badge';
import {StripCard} from './StripCard';
import {WrittenText} from './WrittenText';

export const NewsCard: FC<{article: Article; onPress(): void}> = ({
  article,
  onPress,
}) => {
  const {t} = useTranslation();
  const {title, source, urgency, publishedAt, correctedAt} = article;
  const ageText = (now: number) => {
    const age = agoText(Date.parse(publishedAt), now);
    return correctedAt ? t('news.ageCorrected', {age}) : age;
  };
  return (
    <Pressable
      role="button"
      testID="news-card"
      onPress={onPress}
      style={({pressed}) => pressed && styles.pressed}>
      <StripCard
        origin={source}
        badge={<UrgencyBadge urgency={urgency} />}
        edge={urgency === 'breaking' ? 'danger' : undefined}>
        <WrittenText weight="600">{title}</WrittenText>
        <ClockText variant="caption" color="muted" text={ageText} />
      </StripCard>
    </Pressable>
  );
};

const styles = StyleSheet.create({pressed: {opacity: 0.7}});
