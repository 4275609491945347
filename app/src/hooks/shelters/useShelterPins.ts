import type {Shelter} from '@safety/core';
import {useMemo} from 'react';
import type {Camera, Size} from 'src/helpers/mapGeometry';
import {type Pin, createPinIndex} from 'src/helpers/shelterPins';

/** What the phone's map and the browser's both take. */
export type ShelterMapProps = {
  shelters: Shelter[];
  size: Size;
  /** Given several when they lie too close to be told apart. */
  onOpen(shelters: Shelter[]): void;
  onTilesFailed(): void;
};

export const useShelterPins = (
  {shelters, size, onOpen}: ShelterMapProps,
  camera: Camera,
  moveTo: (camera: Camera) => void,
): {pins: Pin[]; press(pin: Pin): void} => {
  const index = useMemo(() => createPinIndex(shelters), [shelters]);
  return {
    pins: index.pinsIn(camera, size),
    press(pin) {
      const target = index.open(pin);
      if (Array.isArray(target)) onOpen(target);
      else moveTo(target);
    },
  };
};
