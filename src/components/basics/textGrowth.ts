import {createContext} from 'react';

/**
 * The most that the phone's text size may enlarge any Text inside. Only what
 * cannot scroll should set one.
 */
export const TextGrowthLimit = createContext<number | undefined>(undefined);

/** Any larger, a header, footer or toast would fill a small phone. */
export const MOST_PINNED_TEXT_GROWTH = 1.5;
