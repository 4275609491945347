import {type FC, type PropsWithChildren, useContext, useEffect} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {IconButton} from 'src/components/buttons/IconButton';
import {Text} from 'src/components/ui/Text';
import {useSheets} from 'src/contexts/SheetContext';

import {SheetRewindContext} from './SheetHost';

type Props = PropsWithChildren<{
  title: string;
  help?: string;
  /** While true only the buttons close the sheet, so that typing is not lost. */
  hasTypedText?: boolean;
  /** Replaces "Cancel" at the foot. */
  closeLabel?: string;
  /** Makes it a step within a sheet, which leads back rather than closing. */
  onBack?(): void;
}>;

/** What every sheet has: a title, a line of help, its content and a way out. */
export const SheetFrame: FC<Props> = ({
  title,
  help,
  hasTypedText = false,
  closeLabel,
  onBack,
  children,
}) => {
  const {t} = useTranslation();
  const {closeSheet, setPinned} = useSheets();
  const rewind = useContext(SheetRewindContext);
  useEffect(() => void rewind(), [rewind]);
  useEffect(() => {
    setPinned(hasTypedText);
    return () => setPinned(false);
  }, [hasTypedText, setPinned]);

  return (
    <View role="dialog" aria-modal aria-label={title}>
      <View style={styles.body}>
        <View style={styles.top}>
          {onBack && (
            <IconButton
              icon="chevron-back"
              label={t('action.back')}
              onPress={onBack}
            />
          )}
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
        </View>
        {children}
      </View>
      {!onBack && (
        <Button
          look="text"
          label={closeLabel ?? t('action.cancel')}
          onPress={closeSheet}
        />
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  body: {gap: 14, paddingBottom: 4},
  top: {flexDirection: 'row', alignItems: 'center'},
  heading: {flex: 1, gap: 2},
});
