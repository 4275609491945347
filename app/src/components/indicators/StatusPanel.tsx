import type {Status} from '@safety/core';
import {LinearGradient} from 'expo-linear-gradient';
import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Circle, Svg} from 'react-native-svg';
import {ThemeProvider, useTheme} from 'src/contexts/ThemeContext';
import {GUTTER, RADIUS, STATUS_ROLES} from 'src/theme';

// Across and down in per cent, then the radius. They keep clear of the ring.
const STARS = [
  [6, 9, 1.5],
  [15, 22, 1],
  [22, 6, 1],
  [8, 40, 1.2],
  [80, 7, 1.2],
  [93, 15, 1.8],
  [87, 30, 1],
  [94, 46, 1.2],
];

type Props = PropsWithChildren<{status: Status}>;

const Panel: FC<Props> = ({status, children}) => {
  const {colors} = useTheme();
  const tint = colors[STATUS_ROLES[status].tint];
  return (
    <LinearGradient
      colors={[tint, `${tint}55`]}
      style={[styles.panel, {backgroundColor: colors.page}]}>
      {status === 'sleeping' && (
        <View aria-hidden style={StyleSheet.absoluteFill}>
          <Svg width="100%" height="100%">
            {STARS.map(([x, y, r]) => (
              <Circle
                key={x}
                cx={`${x}%`}
                cy={`${y}%`}
                r={r}
                fill={colors.sleeping}
              />
            ))}
          </Svg>
        </View>
      )}
      {children}
    </LinearGradient>
  );
};

/** A card tinted by a status. Sleep is a night sky in either theme. */
export const StatusPanel: FC<Props> = props => (
  <ThemeProvider isNight={props.status === 'sleeping'}>
    <Panel {...props} />
  </ThemeProvider>
);

const styles = StyleSheet.create({
  panel: {
    alignItems: 'center',
    gap: 12,
    padding: GUTTER,
    borderRadius: RADIUS.card,
    overflow: 'hidden',
  },
});
