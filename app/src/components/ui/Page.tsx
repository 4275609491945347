import {StatusBar} from 'expo-status-bar';
import {type FC, type PropsWithChildren, useEffect} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'src/contexts/ThemeContext';
import {currentLanguage} from 'src/i18n';
import {setPageLanguage} from 'src/services/pageLanguage';

/** The app's ground: its colour, its direction, and a phone's width at most. */
export const Page: FC<PropsWithChildren> = ({children}) => {
  const {colors, direction} = useTheme();
  useEffect(() => setPageLanguage(currentLanguage(), direction), [direction]);
  return (
    <View
      role="main"
      // The browser reads `dir`, and phones the style.
      {...{dir: direction}}
      style={[styles.ground, {backgroundColor: colors.raised, direction}]}>
      <StatusBar style="auto" />
      <View style={[styles.column, {backgroundColor: colors.page}]}>
        {children}
      </View>
    </View>
  );
};

const styles = StyleSheet.create({
  ground: {flex: 1, alignItems: 'center'},
  column: {flex: 1, width: '100%', maxWidth: 560, overflow: 'hidden'},
});
