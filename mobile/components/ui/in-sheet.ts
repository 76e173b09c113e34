import { createContext } from 'react';

/** Apart from `Sheet`, so that showing a text field doesn't load the sheet's animation libraries. */
export const InSheet = createContext(false);
