import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {useTheme} from 'src/contexts/ThemeContext';
import {GUTTER, RADIUS} from 'src/theme';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

const TONES = {
  warning: {ink: 'overdue', tint: 'overdueTint'},
  danger: {ink: 'danger', tint: 'dangerTint'},
  plain: {ink: 'secondary', tint: 'raised'},
} as const;

type Props = PropsWithChildren<{
  message: string;
  icon?: IconName;
  tone?: keyof typeof TONES;
  action?: {label: string; onPress(): void};
  /** Edge to edge above a header, rather than a card among content. */
  isFullWidth?: boolean;
}>;

export const Banner: FC<Props> = ({
  message,
  icon = 'alert-circle-outline',
  tone = 'warning',
  action,
  isFullWidth,
  children,
}) => {
  const {colors, isLargeText} = useTheme();
  const {ink, tint} = TONES[tone];
  const button = action && <Button isCompact {...action} />;
  return (
    <View
      style={[
        styles.banner,
        !isFullWidth && styles.card,
        {backgroundColor: colors[tint]},
      ]}>
      <View style={styles.line}>
        <Icon name={icon} size={18} color={ink} />
        <Text
          role={tone === 'plain' ? undefined : 'alert'}
          variant="help"
          weight="500"
          color={ink}
          // What stays put above the header must leave room for the screen.
          maxFontSizeMultiplier={isFullWidth ? 1.3 : undefined}
          style={styles.message}>
          {message}
        </Text>
        {!isLargeText && button}
      </View>
      {isLargeText && button}
      {children}
    </View>
  );
};

const styles = StyleSheet.create({
  banner: {paddingHorizontal: GUTTER, paddingVertical: 12, gap: 8},
  card: {borderRadius: RADIUS.field, paddingHorizontal: 12},
  line: {flexDirection: 'row', alignItems: 'center', gap: 8},
  message: {flex: 1},
});
