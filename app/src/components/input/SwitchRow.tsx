import type {FC} from 'react';
import {StyleSheet, Switch, View} from 'react-native';
import {Row, type RowProps} from 'src/components/ui/Row';
import {useTheme} from 'src/contexts/ThemeContext';

type Props = Pick<RowProps, 'title' | 'detail' | 'icon'> & {
  isOn: boolean;
  onChange(isOn: boolean): void;
};

/** The whole row is the switch, so the drawn one takes no touch or focus. */
export const SwitchRow: FC<Props> = ({isOn, onChange, ...row}) => {
  const {colors} = useTheme();
  return (
    <Row
      {...row}
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      end={
        <View aria-hidden {...{inert: true}} style={styles.drawn}>
          <Switch
            value={isOn}
            trackColor={{false: colors.edge, true: colors.accent}}
            thumbColor={colors.knob}
            {...{activeThumbColor: colors.knob}}
          />
        </View>
      }
    />
  );
};

const styles = StyleSheet.create({drawn: {pointerEvents: 'none'}});
