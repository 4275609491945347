import {type FC, useMemo, useState} from 'react';
import {useTranslation} from 'react-i18next';
import {View, useWindowDimensions} from 'react-native';
import {SearchField} from 'src/components/input/SearchField';
import {Row} from 'src/components/ui/Row';
import {type City, searchCities} from 'src/helpers/cities';
import {regionText} from 'src/helpers/regionText';
import type {PickerCause} from 'src/hooks/checkIn/useRegionChoice';

import {SheetFrame} from './SheetFrame';

const MOST_RESULTS = 20;

const keyOf = (city: City) => `${city.countryCode}:${city.region}`;

type Props = {
  cause: PickerCause;
  guess: City | null;
  /** The last check-in's city, which stays one tap away. */
  previous: City | null;
  onPick(city: City | null): void;
};

export const RegionPicker: FC<Props> = ({cause, guess, previous, onPick}) => {
  const {t} = useTranslation();
  const {height} = useWindowDimensions();
  const [query, setQuery] = useState('');

  const cities = useMemo(() => {
    const found = searchCities(query, guess, MOST_RESULTS);
    const all = query ? found : [guess ?? [], previous ?? [], found].flat();
    return [...new Map(all.map(city => [keyOf(city), city])).values()];
  }, [query, guess, previous]);

  const captionOf = (city: City) => {
    if (guess && keyOf(city) === keyOf(guess)) return t('region.bestGuess');
    return previous && keyOf(city) === keyOf(previous)
      ? t('region.previous')
      : null;
  };

  return (
    <SheetFrame
      title={t('region.choose')}
      help={t(`region.why.${cause}`)}
      onBack={() => onPick(null)}>
      <SearchField
        label={t('region.search')}
        value={query}
        onChangeText={setQuery}
      />
      {/* Tall whatever is found, so that the field stays put while typing. */}
      <View style={{minHeight: height * 0.75}}>
        {cities.map(city => (
          <Row
            key={keyOf(city)}
            title={regionText(city)}
            detail={captionOf(city)}
            end={null}
            onPress={() => onPick(city)}
          />
        ))}
      </View>
    </SheetFrame>
  );
};
