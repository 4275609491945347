import type {Coordinates, Shelter} from '@safety/core';
import {TOUCH_TARGET} from 'src/theme/metrics';
import Supercluster from 'supercluster';

import {type Camera, type Size, TILE_SIZE, ZOOMS, placeAt} from './mapGeometry';

export type Pin = Coordinates & {key: string} & (
    {shelter: Shelter} | {clusterId: number; count: number}
  );

export type PinIndex = {
  pinsIn(camera: Camera, size: Size): Pin[];
  /** Where a tap leads: closer in, or to shelters that no zoom can part. */
  open(pin: Pin): Camera | Shelter[];
};

// A phone's map lands a hair short of the zoom that it was sent to.
const ZOOM_SLACK = 0.05;

export const createPinIndex = (shelters: Shelter[]): PinIndex => {
  const index = new Supercluster<{shelter: Shelter}>({
    radius: TOUCH_TARGET,
    extent: TILE_SIZE,
    maxZoom: ZOOMS.max,
  }).load(
    shelters.map(shelter => ({
      type: 'Feature',
      properties: {shelter},
      geometry: {type: 'Point', coordinates: [shelter.lon, shelter.lat]},
    })),
  );

  return {
    pinsIn(camera, {width, height}) {
      const x = (width + TOUCH_TARGET) / 2;
      const y = (height + TOUCH_TARGET) / 2;
      const southWest = placeAt({x: -x, y}, camera);
      const northEast = placeAt({x, y: -y}, camera);
      return index
        .getClusters(
          [southWest.lon, southWest.lat, northEast.lon, northEast.lat],
          Math.min(ZOOMS.max, camera.zoom + ZOOM_SLACK),
        )
        .map(({properties, geometry}) => {
          const [lon = 0, lat = 0] = geometry.coordinates;
          if ('cluster' in properties) {
            const {cluster_id: clusterId, point_count: count} = properties;
            return {key: `${clusterId}:${count}`, lat, lon, clusterId, count};
          }
          const {shelter} = properties;
          return {key: `${shelter.id}:${shelter.status}`, lat, lon, shelter};
        });
    },
    open(pin) {
      if ('shelter' in pin) return [pin.shelter];
      const zoom = index.getClusterExpansionZoom(pin.clusterId);
      return zoom <= ZOOMS.max
        ? {lat: pin.lat, lon: pin.lon, zoom}
        : index
            .getLeaves(pin.clusterId, Infinity)
            .map(({properties}) => properties.shelter);
    },
  };
};
