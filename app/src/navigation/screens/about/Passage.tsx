import type {FC, PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/ui/Text';

type Props = PropsWithChildren<{title: string; body: string}>;

export const Passage: FC<Props> = ({title, body, children}) => (
  <View style={styles.passage}>
    <Text role="heading" aria-level={2} weight="600">
      {title}
    </Text>
    <Text variant="label" color="secondary">
      {body}
    </Text>
    {children}
  </View>
);

const styles = StyleSheet.create({passage: {gap: 4, paddingBottom: 4}});
