import type {FC} from 'react';
import {Text as NativeText, StyleSheet, type TextProps} from 'react-native';
import {useTheme} from 'src/contexts/ThemeContext';
import {
  BASE_TEXT_STYLE,
  type ColorRole,
  PAGE_TEXT_SCALE,
  TYPE,
  type TypeVariant,
} from 'src/theme';

export type Props = TextProps & {
  variant?: TypeVariant;
  color?: ColorRole;
  weight?: '400' | '500' | '600' | '700';
  isCentered?: boolean;
  /** Timers, codes and phone numbers: left to right, with digits of one width. */
  isFigure?: boolean;
};

export const Text: FC<Props> = ({
  variant = 'body',
  color = 'text',
  weight,
  isCentered,
  isFigure,
  style,
  ...props
}) => {
  const {colors, direction} = useTheme();
  const type = TYPE[variant];
  const scale = Math.min(
    PAGE_TEXT_SCALE,
    props.maxFontSizeMultiplier ?? Infinity,
  );
  return (
    <NativeText
      {...(props.role === 'heading' && {'aria-level': 1})}
      {...props}
      style={[
        styles.base,
        {
          color: colors[color],
          fontSize: type.size * scale,
          lineHeight: type.line * scale,
          fontWeight: weight ?? type.weight,
          writingDirection: isFigure ? 'ltr' : direction,
        },
        isCentered && styles.centered,
        isFigure && styles.figure,
        style,
      ]}
    />
  );
};

const styles = StyleSheet.create({
  base: {...BASE_TEXT_STYLE, flexShrink: 1, maxWidth: '100%'},
  centered: {textAlign: 'center'},
  figure: {fontVariant: ['tabular-nums']},
});
