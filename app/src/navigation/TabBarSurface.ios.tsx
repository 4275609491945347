import {BlurView} from 'expo-blur';
import type {FC} from 'react';
import {StyleSheet} from 'react-native';

export const TabBarSurface: FC = () => (
  <BlurView
    tint="systemChromeMaterial"
    intensity={100}
    style={StyleSheet.absoluteFill}
  />
);
