import {useEffect, useRef, useState} from 'react';
import {useAccount} from 'src/contexts/RuntimeContext';
import type {City} from 'src/helpers/cities';
import {selectMyCard} from 'src/redux/myCard';
import {locateCity, locationPermission} from 'src/services/location';

export type PickerCause =
  'chosen' | 'denied' | 'offline' | 'no_fix' | 'no_city' | 'moved';

type Choice = {
  /** What would be shared now: the last check-in's city until a better is known. */
  city: City | null;
  progress: 'asking' | 'locating' | 'settled';
  picker: {cause: PickerCause; guess: City | null} | null;
};

export type RegionChoice = Choice & {
  openPicker(): void;
  /** Null closes the picker and changes nothing. */
  pick(city: City | null): void;
};

/** Takes one location fix as a sheet opens, and falls back on the picker. */
export const useRegionChoice = (): RegionChoice => {
  const {store} = useAccount();
  const [start] = useState((): Choice => {
    const last = selectMyCard(store.getState()).checkIn;
    const city = last && {region: last.region, countryCode: last.countryCode};
    return store.getState().connection.isOnline
      ? {city, progress: 'locating', picker: null}
      : {city, progress: 'settled', picker: {cause: 'offline', guess: city}};
  });
  const [choice, setChoice] = useState(start);
  const isTakenOver = useRef(false);

  useEffect(() => {
    if (start.picker) return;
    let isOpen = true;
    // A late fix must not replace what the person chose meanwhile.
    const update = (changes: Partial<Choice>) => {
      if (isOpen && !isTakenOver.current) setChoice({...start, ...changes});
    };
    const askPerson = (cause: PickerCause, guess: City | null) =>
      update({progress: 'settled', picker: {cause, guess}});

    const locate = async () => {
      const permission = await locationPermission().catch(() => null);
      if (permission === 'undetermined') update({progress: 'asking'});
      const result = await locateCity();
      const last = start.city;
      if ('problem' in result) {
        askPerson(result.problem, last ?? result.guess ?? null);
      } else if (last && last.countryCode !== result.city.countryCode) {
        askPerson('moved', result.city);
      } else {
        update({progress: 'settled', city: result.city});
      }
    };
    void locate();
    return () => {
      isOpen = false;
    };
  }, [start]);

  const settle = (changes: Partial<Choice>) => {
    isTakenOver.current = true;
    setChoice({...choice, progress: 'settled', ...changes});
  };
  return {
    ...choice,
    openPicker: () => settle({picker: {cause: 'chosen', guess: choice.city}}),
    pick: city => settle({picker: null, city: city ?? choice.city}),
  };
};
