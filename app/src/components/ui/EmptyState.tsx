import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';

import {Icon, type IconName} from './Icon';
import {Text} from './Text';

type Props = {
  icon: IconName;
  title: string;
  body?: string;
  action?: {label: string; onPress(): void};
};

export const EmptyState: FC<Props> = ({icon, title, body, action}) => (
  <View style={styles.frame}>
    <Icon name={icon} size={44} color="muted" />
    <View style={styles.words}>
      <Text isCentered weight="700">
        {title}
      </Text>
      {body && (
        <Text isCentered variant="label" color="secondary">
          {body}
        </Text>
      )}
    </View>
    {action && <Button isCompact {...action} />}
  </View>
);

const styles = StyleSheet.create({
  frame: {alignItems: 'center', gap: 16, padding: 32},
  words: {gap: 8, maxWidth: 280},
});
