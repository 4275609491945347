import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {Text} from 'src/components/ui/Text';
import {useTheme} from 'src/contexts/ThemeContext';
import {GUTTER} from 'src/theme';

export const Toast: FC<{message: string}> = ({message}) => {
  const {colors} = useTheme();
  return (
    <View style={styles.place}>
      <View style={[styles.capsule, {backgroundColor: colors.action}]}>
        <Text role="status" isCentered variant="label" color="onAction">
          {message}
        </Text>
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  place: {
    position: 'absolute',
    bottom: 100,
    start: GUTTER,
    end: GUTTER,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  capsule: {paddingVertical: 10, paddingHorizontal: 20, borderRadius: 25},
});
