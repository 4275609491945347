import {Children, type FC, type PropsWithChildren} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'src/contexts/ThemeContext';

/** Buttons of equal width side by side, or stacked when text is large. */
export const ButtonRow: FC<PropsWithChildren> = ({children}) => {
  const {isLargeText} = useTheme();
  return (
    <View style={[styles.group, !isLargeText && styles.row]}>
      {Children.map(
        children,
        child =>
          child && <View style={!isLargeText && styles.cell}>{child}</View>,
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  group: {gap: 12, alignSelf: 'stretch'},
  row: {flexDirection: 'row'},
  cell: {flex: 1},
});
