import type {Screens} from './stack';

export type KitRoutes = {
  Privacy: undefined;
  Credits: undefined;
};

/** Mounted signed out as well. */
export const kitScreens: Partial<Screens<keyof KitRoutes>> = {};
