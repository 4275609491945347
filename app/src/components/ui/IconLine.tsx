import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';

import {Icon, type IconName} from './Icon';
import {Text, type Props as TextProps} from './Text';

/** A short fact with its icon. */
export const IconLine: FC<TextProps & {icon: IconName}> = ({icon, ...text}) => (
  <View style={styles.line}>
    <Icon name={icon} size={16} color={text.color} />
    <Text variant="label" {...text} />
  </View>
);

const styles = StyleSheet.create({
  line: {flexDirection: 'row', alignItems: 'center', gap: 4, maxWidth: '100%'},
});
