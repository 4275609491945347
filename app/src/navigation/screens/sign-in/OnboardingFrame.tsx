import type {FC, PropsWithChildren, ReactNode} from 'react';
import {KeyboardAvoidingView, ScrollView, StyleSheet, View} from 'react-native';
import {useSafeAreaInsets} from 'react-native-safe-area-context';
import {Text} from 'src/components/ui/Text';
import {useTheme} from 'src/contexts/ThemeContext';

type Props = PropsWithChildren<{
  title: string;
  subtitle: string;
  picture?: ReactNode;
}>;

export const OnboardingFrame: FC<Props> = ({
  title,
  subtitle,
  picture,
  children,
}) => {
  const {colors} = useTheme();
  const {top, bottom} = useSafeAreaInsets();
  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.page,
        {backgroundColor: colors.onboarding, paddingTop: top},
      ]}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={[styles.content, {paddingBottom: bottom + 16}]}>
        <View style={styles.heading}>
          <Text role="heading" isCentered variant="title">
            {title}
          </Text>
          <Text isCentered variant="label" color="secondary">
            {subtitle}
          </Text>
        </View>
        {picture && <View style={styles.picture}>{picture}</View>}
        {children}
      </ScrollView>
    </KeyboardAvoidingView>
  );
};

const styles = StyleSheet.create({
  page: {flex: 1},
  content: {flexGrow: 1, gap: 12, paddingHorizontal: 20, paddingTop: 40},
  heading: {gap: 8, paddingBottom: 8},
  picture: {flexGrow: 1, alignItems: 'center', justifyContent: 'center'},
});
