import {createContext} from 'react';

/** False inside a screen that is mounted but not in front. */
export const VisibilityContext = createContext(true);
