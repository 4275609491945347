import type {FC} from 'react';
import {StyleSheet} from 'react-native';

import {Text} from './Text';

export const SectionTitle: FC<{children: string}> = ({children}) => (
  <Text
    role="heading"
    aria-level={2}
    variant="help"
    weight="600"
    color="muted"
    style={styles.title}>
    {children}
  </Text>
);

const styles = StyleSheet.create({title: {paddingTop: 12, paddingBottom: 4}});
