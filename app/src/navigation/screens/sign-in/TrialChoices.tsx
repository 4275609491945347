import type {Capabilities} from '@safety/core';
import type {FC} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View} from 'react-native';
import {Button} from 'src/components/buttons/Button';
import {Text} from 'src/components/ui/Text';
import {useRuntime} from 'src/contexts/RuntimeContext';
import {useTheme} from 'src/contexts/ThemeContext';
import {useDeviceSelector} from 'src/hooks/session/useDeviceSelector';
import {trialSubjectChanged} from 'src/redux/deviceStore';
import {GUTTER, RADIUS} from 'src/theme';

type Props = NonNullable<Capabilities['trial']> & {
  onChoose(subject: string): void;
};

/** Stands in for the platform's button on a trial server. */
export const TrialChoices: FC<Props> = ({samples, onChoose}) => {
  const {t} = useTranslation();
  const {colors} = useTheme();
  const {device, services} = useRuntime();
  const lastSubject = useDeviceSelector(state => state.server.trialSubject);

  const startAsNewPerson = () => {
    const subject = services.newId();
    device.dispatch(trialSubjectChanged(subject));
    onChoose(subject);
  };

  return (
    <View style={[styles.card, {backgroundColor: colors.page}]}>
      <Text variant="help" color="secondary">
        <Text variant="help" weight="700">
          {t('signIn.trial.title')}
        </Text>
        {` · ${t('signIn.trial.help')}`}
      </Text>
      <Button label={t('signIn.trial.newPerson')} onPress={startAsNewPerson} />
      {lastSubject && (
        <Button
          look="outline"
          label={t('signIn.trial.again')}
          onPress={() => onChoose(lastSubject)}
        />
      )}
      {samples.length > 0 && (
        <View style={styles.samples}>
          <Text variant="help" color="secondary" style={styles.wholeLine}>
            {t('signIn.trial.samples')}
          </Text>
          {samples.map(({subject, displayName}) => (
            <Button
              key={subject}
              isCompact
              look="accent"
              label={displayName}
              onPress={() => onChoose(subject)}
              style={styles.sample}
            />
          ))}
        </View>
      )}
    </View>
  );
};

const styles = StyleSheet.create({
  card: {gap: 10, padding: GUTTER, borderRadius: RADIUS.card},
  samples: {flexDirection: 'row', flexWrap: 'wrap', gap: 8},
  wholeLine: {width: '100%'},
  sample: {flexGrow: 1},
});
