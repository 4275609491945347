import type {ReactElement} from 'react';
import {StyleSheet, View} from 'react-native';

import {Pill} from './Pill';

type Props<Value> = {
  /** Names the choice for screen readers. */
  label: string;
  values: readonly Value[];
  selected: Value | null;
  labelOf(value: Value): string;
  onSelect(value: Value): void;
  isStretched?: boolean;
};

export const PillGroup = <Value extends string | number>({
  label,
  values,
  selected,
  labelOf,
  onSelect,
  isStretched,
}: Props<Value>): ReactElement => (
  <View role="radiogroup" aria-label={label} style={styles.group}>
    {values.map(value => (
      <Pill
        key={value}
        label={labelOf(value)}
        isSelected={value === selected}
        isStretched={isStretched}
        onPress={() => onSelect(value)}
      />
    ))}
  </View>
);

const styles = StyleSheet.create({
  group: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
});
