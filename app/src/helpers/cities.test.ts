import {ELSEWHERE, checkInRequestSchema} from '@safety/core';
import {allPlaces, placesIn} from 'src/data/cities';
import {COUNTRY_NAMES} from 'src/data/countries.generated';

import {cityName, countryName, nearestCity, searchCities} from './cities';

const city = (region, countryCode = 'BH') => ({region, countryCode});

describe('names', () => {
  test.each([
    [city('Manama'), 'en', 'Manama'],
    [city('Manama'), 'ar', 'المنامة'],
    [city('Salmiya', 'KW'), 'ar', 'السالمية'],
    [city('Tripoli', 'LB'), 'ar', 'طرابلس'],
    [city('Osaka', 'JP'), 'ar', 'Osaka'],
    [city('constructor', 'ZZ'), 'ar', 'constructor'],
  ])('%j in %s is %s', (place, language, name) => {
    expect(cityName(place, language)).toBe(name);
  });

  test('countries have both languages, and an unknown code stays a code', () => {
    expect(countryName('BH', 'en')).toBe('Bahrain');
    expect(countryName('BH', 'ar')).toBe('البحرين');
    expect(countryName('ZZ', 'ar')).toBe('ZZ');
  });

  test("Bahrain's 13 towns all have Arabic names", () => {
    expect(placesIn('BH').filter(town => town.arabic)).toHaveLength(13);
  });

  test('every bundled city is distinct, placed and accepted by the server', () => {
    const places = allPlaces();
    const {region, countryCode} = checkInRequestSchema.shape;
    const faulty = places.filter(
      place =>
        !region.safeParse(place.region).success ||
        !countryCode.safeParse(place.countryCode).success ||
        !(Math.abs(place.lat) <= 90 && Math.abs(place.lon) <= 180),
    );
    expect(faulty).toEqual([]);
    const keys = places.map(place => place.countryCode + place.region);
    expect(new Set(keys).size).toBe(places.length);
  });
});

describe('nearestCity', () => {
  test.each([
    ['the airport', 26.27, 50.63, city('Muharraq')],
    ['Diyar Al Muharraq', 26.31, 50.63, city('Muharraq')],
    ["the causeway's Bahraini end", 26.17, 50.39, city('Budaiya')],
    ['the border island', 26.184, 50.327, city('Budaiya')],
    ['Durrat Al Bahrain', 25.84, 50.6, city('Askar')],
    ['the southern tip', 25.79, 50.57, city('Askar')],
    ['southern Hawar', 25.59, 50.77, city('Askar')],
    ["Khobar's corniche", 26.29, 50.22, city('Khobar', 'SA')],
    ["Qatar's west coast", 25.48, 50.85, city('Dukhan', 'QA')],
    ['Deira', 25.27, 55.31, city('Dubai', 'AE')],
    ['the far side of the date line', -18, -179.9, city('Suva', 'FJ')],
  ])('%s', (_place, lat, lon, expected) => {
    expect(nearestCity(lat, lon).city).toEqual(expected);
  });

  test('measures in kilometres', () => {
    // A tenth of a degree north of Muharraq's outpost on Amwaj.
    expect(nearestCity(26.39, 50.66).distanceKm).toBeCloseTo(11.1, 1);
  });
});

describe('searchCities', () => {
  test.each([
    ['man', city('Manama')],
    ['ma', city('Manama')],
    ['al muharraq', city('Muharraq')],
    ['محرق', city('Muharraq')],
    ['aali', city("A'ali")],
    ['جدحفص', city('Jidhafs')],
    ['Juffair', city('Manama')],
    ['امواج', city('Muharraq')],
    ['ابو ظبي', city('Abu Dhabi', 'AE')],
    ['sao paulo', city('São Paulo', 'BR')],
    ['london', city('London', 'GB')],
    ['india', city('Mumbai', 'IN')],
    ['uae', city('Dubai', 'AE')],
  ])('%s leads to %j', (query, expected) => {
    expect(searchCities(query, null, 8)[0]).toEqual(expected);
  });

  test('of two namesakes, the one in my country comes first', () => {
    const [first] = searchCities('tripoli', city('Beirut', 'LB'), 8);
    expect(first).toEqual(city('Tripoli', 'LB'));
  });

  test('without a query or a guess it lists Bahrain', () => {
    const choices = searchCities(' ', null, 50);
    expect(choices).toHaveLength(14);
    expect(choices.at(-1)).toEqual(city(ELSEWHERE));
  });

  test.each([city('Sohar', 'OM'), city(ELSEWHERE, 'OM')])(
    'without a query %j comes first, once, then its country',
    near => {
      const choices = searchCities('', near, 6);
      expect(choices.slice(0, 2)).toEqual([near, city('Muscat', 'OM')]);
      expect(new Set(choices.map(({region}) => region)).size).toBe(6);
      expect(choices).toContainEqual(city(ELSEWHERE, 'OM'));
    },
  );

  test.each(['', 'a', 'zzzz', '|', '(*', 'guinea', '😀'])(
    '"%s" keeps to the limit and offers "elsewhere"',
    query => {
      for (const limit of [1, 2, 20]) {
        const choices = searchCities(query, city('Doha', 'QA'), limit);
        expect(choices.length).toBeLessThanOrEqual(limit);
        expect(choices.at(-1).region).toBe(ELSEWHERE);
      }
    },
  );

  test('every country is reachable by its name in both languages', () => {
    const missed = Object.entries(COUNTRY_NAMES).flatMap(([code, names]) =>
      names.filter(
        name =>
          !searchCities(name, null, 8).some(
            found => found.region === ELSEWHERE && found.countryCode === code,
          ),
      ),
    );
    expect(missed).toEqual([]);
  });
});
