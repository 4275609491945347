import type {Coordinates} from '@safety/core';

/** Web Mercator: at zoom 0 the world is one tile wide, and each step doubles it. */
export type Camera = Coordinates & {zoom: number};
export type Size = {width: number; height: number};
export type Point = {x: number; y: number};

export const TILE_SIZE = 256;
export const ZOOMS = {min: 8, max: 18};

const RADIANS = Math.PI / 180;
const MAIN_ISLANDS = {
  northWest: {lat: 26.34, lon: 50.38},
  southEast: {lat: 25.79, lon: 50.72},
};

const worldSize = (zoom: number) => TILE_SIZE * 2 ** zoom;

const toWorld = ({lat, lon}: Coordinates, zoom: number): Point => ({
  x: (0.5 + lon / 360) * worldSize(zoom),
  y:
    (0.5 - Math.atanh(Math.sin(lat * RADIANS)) / (2 * Math.PI)) *
    worldSize(zoom),
});

/** Points from the middle of the view. */
export const offsetOf = (place: Coordinates, camera: Camera): Point => {
  const point = toWorld(place, camera.zoom);
  const middle = toWorld(camera, camera.zoom);
  return {x: point.x - middle.x, y: point.y - middle.y};
};

export const placeAt = ({x, y}: Point, camera: Camera): Coordinates => {
  const size = worldSize(camera.zoom);
  const down = (toWorld(camera, camera.zoom).y + y) / size;
  return {
    lat: Math.asin(Math.tanh((0.5 - down) * 2 * Math.PI)) / RADIANS,
    lon: camera.lon + (x / size) * 360,
  };
};

export const zoomOf = (longitudeSpan: number, {width}: Size): number =>
  Math.log2((360 * width) / (TILE_SIZE * longitudeSpan));

export const cameraOnBahrain = ({width, height}: Size): Camera => {
  const {northWest, southEast} = MAIN_ISLANDS;
  const corner = {...northWest, zoom: 0};
  const {x, y} = offsetOf(southEast, corner);
  return {
    ...placeAt({x: x / 2, y: y / 2}, corner),
    zoom: Math.max(ZOOMS.min, Math.log2(Math.min(width / x, height / y))),
  };
};
