import {CITY_ROWS} from './cities.generated';
import {BAHRAIN_TOWNS} from './citiesOfBahrain';

export const BAHRAIN = 'BH';

export type Place = {
  region: string;
  countryCode: string;
  lat: number;
  lon: number;
  /** Orders search results. */
  size: number;
  /** Empty where there is no Arabic name fit to show. */
  arabic: string;
  searchWords: string[];
};

const parseRow = (row: string, countryCode: string): Place => {
  const [region = '', lat, lon, size, arabic = '', ...searchWords] =
    row.split('|');
  return {
    region,
    countryCode,
    lat: Number(lat),
    lon: Number(lon),
    size: Number(size),
    arabic,
    searchWords,
  };
};

const bahrainsPlaces = BAHRAIN_TOWNS.map(({villages, ...town}): Place => ({
  ...town,
  countryCode: BAHRAIN,
  // Most people here mean Bahrain, wherever they last checked in.
  size: Number.MAX_SAFE_INTEGER,
  searchWords: villages.split('|').filter(Boolean),
}));

const parsed = new Map([[BAHRAIN, bahrainsPlaces]]);

/** A country is parsed when it is first asked for. */
export const placesIn = (countryCode: string): Place[] => {
  const places =
    parsed.get(countryCode) ??
    CITY_ROWS[countryCode]?.split(';').map(row => parseRow(row, countryCode)) ??
    [];
  parsed.set(countryCode, places);
  return places;
};

export const allPlaces = (): Place[] =>
  [BAHRAIN, ...Object.keys(CITY_ROWS)].flatMap(placesIn);
