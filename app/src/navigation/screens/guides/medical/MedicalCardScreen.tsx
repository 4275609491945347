import type {FC, PropsWithChildren} from 'react';
import {useTranslation} from 'react-i18next';
import {StyleSheet, View, useWindowDimensions} from 'react-native';
import {Screen} from 'src/components/ui/Screen';
import {Text} from 'src/components/ui/Text';
import {useTheme} from 'src/contexts/ThemeContext';
import {MEDICAL_LISTS} from 'src/helpers/medical';
import {LANGUAGES, i18n, isolate} from 'src/i18n';
import {useAppSelector} from 'src/redux/hooks';
import {selectMedicalProfile} from 'src/redux/kit/medicalSlice';
import {selectProfile} from 'src/redux/meSlice';
import {GUTTER, RADIUS, TYPE} from 'src/theme';

type Word =
  'title' | 'bloodType' | 'allergies' | 'conditions' | 'unknown' | 'notGiven';

// Already huge: scaled in full, one word would not fit a line.
const MOST_SCALE = 1.2;
const LETTER_WIDTH = TYPE.display.size * 0.55;

/** The responder may not read the language that the phone is set to. */
const inBothLanguages = (word: Word): string[] =>
  LANGUAGES.map(lng => isolate(i18n.t(`medical.${word}`, {lng})));

const Fact: FC<PropsWithChildren<{label: Word}>> = ({label, children}) => {
  const {colors} = useTheme();
  return (
    <View style={[styles.fact, {backgroundColor: colors.raised}]}>
      <View style={styles.labels}>
        {inBothLanguages(label).map(text => (
          <Text key={text} variant="heading" color="secondary">
            {text}
          </Text>
        ))}
      </View>
      {children}
    </View>
  );
};

/** A size smaller where a medicine's name would be broken across lines. */
const Entry: FC<{text: string}> = ({text}) => {
  const room = useWindowDimensions().width - 4 * GUTTER;
  const scale = Math.min(useTheme().textScale, MOST_SCALE);
  const letters = Math.max(...text.split(' ').map(word => word.length));
  const fits = letters * LETTER_WIDTH * scale <= room;
  return (
    <Text
      isCentered
      variant={fits ? 'display' : 'title'}
      maxFontSizeMultiplier={MOST_SCALE}>
      {isolate(text)}
    </Text>
  );
};

const Answers: FC<{entries: string[]; otherwise: Word}> = ({
  entries,
  otherwise,
}) =>
  entries.length > 0
    ? entries.map((entry, index) => <Entry key={index} text={entry} />)
    : inBothLanguages(otherwise).map(text => (
        <Text key={text} isCentered variant="title" color="muted">
          {text}
        </Text>
      ));

/** An empty list reads "Not given", never "None", which could be acted on. */
export const MedicalCardScreen: FC = () => {
  useTranslation();
  const medical = useAppSelector(selectMedicalProfile);
  const name = useAppSelector(state => selectProfile(state)?.displayName);
  const {bloodType} = medical;
  return (
    <Screen title={inBothLanguages('title').join(' · ')}>
      {name && (
        <Text isCentered variant="title">
          {isolate(name)}
        </Text>
      )}
      <Fact label="bloodType">
        <Answers
          entries={bloodType === 'unknown' ? [] : [bloodType]}
          otherwise="unknown"
        />
      </Fact>
      {MEDICAL_LISTS.map(list => (
        <Fact key={list} label={list}>
          <Answers entries={medical[list]} otherwise="notGiven" />
        </Fact>
      ))}
    </Screen>
  );
};

const styles = StyleSheet.create({
  fact: {padding: GUTTER, gap: 8, borderRadius: RADIUS.card},
  labels: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    columnGap: GUTTER,
  },
});
