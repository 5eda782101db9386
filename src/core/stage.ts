import {createContext} from 'react';

/** How far into the app a person is, which decides the screens that exist. */
export type Stage =
  'signedOut' | 'loading' | 'needsProfile' | 'needsClub' | 'ready';

export const StageContext = createContext<Stage>('signedOut');
