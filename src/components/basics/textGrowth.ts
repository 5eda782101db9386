import {createContext} from 'react';

/**
 * The most that the phone's text size may enlarge any Text inside. Only what
 * cannot scroll should set one.
 */
export const TextGrowthLimit = createContext<number | undefined>(undefined);
