import type {FC} from 'react';
import {StyleSheet, View} from 'react-native';
import {useTheme} from 'src/contexts/ThemeContext';

export const TabBarSurface: FC = () => (
  <View
    style={[StyleSheet.absoluteFill, {backgroundColor: useTheme().colors.page}]}
  />
);
