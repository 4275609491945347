import {ELSEWHERE} from '@safety/core';
import {type City, nearestCity} from 'src/helpers/cities';

import {takeFix} from './sensor';

export {locationPermission} from './sensor';

export type CityResult =
  {city: City} | {problem: 'denied' | 'no_fix' | 'no_city'; guess?: City};

const FARTHEST_CITY_KM = 50;

/** Turns one coarse fix into a city. The coordinates go no further. */
export const locateCity = async (): Promise<CityResult> => {
  const fix = await takeFix().catch(() => 'no_fix' as const);
  if (typeof fix === 'string') return {problem: fix};
  const {city, distanceKm} = nearestCity(fix.latitude, fix.longitude);
  return distanceKm <= FARTHEST_CITY_KM
    ? {city}
    : {
        problem: 'no_city',
        guess: {region: ELSEWHERE, countryCode: city.countryCode},
      };
};
