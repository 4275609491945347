import type {FC} from 'react';
import {View} from 'react-native';
import {Circle, G, Path, Svg} from 'react-native-svg';
import {useTheme} from 'src/contexts/ThemeContext';

/** A timer's ring with a tick, between two people. */
export const FamilyPicture: FC = () => {
  const {colors} = useTheme();
  const person = (x: number, y: number, ink: string) => (
    <G transform={`translate(${x} ${y})`}>
      <Circle r={26} fill={colors.page} />
      <Circle cy={-7} r={7.5} fill={ink} />
      <Path d="M-13 14a13 11 0 0 1 26 0z" fill={ink} />
    </G>
  );
  const line = {
    fill: 'none',
    stroke: colors.safe,
    strokeLinecap: 'round',
  } as const;
  return (
    <View aria-hidden>
      <Svg width={250} height={130} viewBox="0 0 250 130">
        <Path
          d="M30 90 125 65 220 40"
          {...line}
          stroke={colors.edge}
          strokeWidth={2}
          strokeDasharray="1 7"
        />
        <Circle cx={125} cy={65} r={58} fill={colors.page} />
        <Circle
          cx={125}
          cy={65}
          r={44}
          {...line}
          strokeWidth={8}
          strokeOpacity={0.2}
        />
        <Path d="M125 21a44 44 0 1 1-38 22" {...line} strokeWidth={8} />
        <Path
          d="m108 66 12 12 23-25"
          {...line}
          strokeWidth={8}
          strokeLinejoin="round"
        />
        {person(28, 92, colors.accent)}
        {person(222, 38, colors.sleeping)}
      </Svg>
    </View>
  );
};
