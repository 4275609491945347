import type {Coordinates} from '@safety/core';

// Web links: each opens its app when that is installed, and its site otherwise.
const LINKS = {
  apple: (place: string) => `https://maps.apple.com/?daddr=${place}`,
  google: (place: string) =>
    `https://www.google.com/maps/dir/?api=1&destination=${place}`,
  waze: (place: string) => `https://waze.com/ul?ll=${place}&navigate=yes`,
};

export type NavigationApp = keyof typeof LINKS;
export const NAVIGATION_APPS = Object.keys(LINKS) as NavigationApp[];

/** Names only the destination, so that this app never needs my location. */
export const directionsLink = (
  app: NavigationApp,
  {lat, lon}: Coordinates,
): string => LINKS[app](`${lat},${lon}`);
