import {type FC, type PropsWithChildren, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/ui/Text';
import {useSheets} from 'src/contexts/SheetContext';

type Props = PropsWithChildren<{
  title: string;
  help?: string;
  /** While true only the buttons close the sheet, so that typing is not lost. */
  hasTypedText?: boolean;
  /** Replaces "Cancel" at the foot. */
  closeLabel?: string;
  onClose?(): void;
}>;

/** What every sheet has: a title, a line of help, its content and a way out. */
export const SheetFrame: FC<Props> = ({
  title,
  help,
  hasTypedText = false,
  closeLabel,
  onClose,
  children,
}) => {
  const {t} = useTranslation();
  const {closeSheet, setPinned} = useSheets();
  useEffect(() => {
    setPinned(hasTypedText);
    return () => setPinned(false);
  }, [hasTypedText, setPinned]);

  return (
    <View role="dialog" aria-modal aria-label={title}>
      <View style={styles.body}>
        <View style={styles.heading}>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          {help && (
            <Text variant="help" color="muted">
              {help}
            </Text>
          )}
        </View>
        {children}
      </View>
      <Button
        look="text"
        label={closeLabel ?? t('action.cancel')}
        onPress={onClose ?? closeSheet}
      />
    </View>
  );
};

const styles = StyleSheet.create({
  body: {gap: 14, paddingBottom: 4},
  heading: {gap: 2},
});
