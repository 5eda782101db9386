import {createContext, useContext} from 'react';

const light = {
  page: '#EEF3F8',
  card: '#FFFFFF',
  inset: '#F2F5F9',
  text: '#1A2029',
  muted: '#566170',
  outline: '#768394',
  divider: '#E3E9F0',
  primary: '#0069A8',
  onPrimary: '#FFFFFF',
  accent: '#A81E7F',
  success: '#0B7055',
  warning: '#8A5700',
  error: '#B8232F',
  header: '#171C24',
  headerLip: '#D5DBE3',
  heroTop: '#2B3589',
  heroBottom: '#0F66AB',
  /** On the header and the hero, which are dark in both schemes. */
  onHero: '#FFFFFF',
  heroInset: 'rgba(6, 9, 13, 0.28)',
  heroRipple: 'rgba(255, 255, 255, 0.2)',
  tint1: '#8FD6F0',
  tint2: '#CDEBF8',
  scrim: 'rgba(6, 9, 13, 0.6)',
};

export type Palette = typeof light;
export type Tone = keyof Palette;

const dark: Palette = {
  ...light,
  page: '#0D131B',
  card: '#19222E',
  inset: '#232F3E',
  text: '#EDF2F7',
  muted: '#A7B4C4',
  outline: '#7D8C9F',
  divider: '#2C3949',
  primary: '#5CC6F5',
  onPrimary: '#06202E',
  accent: '#F28FD2',
  success: '#5FD3AE',
  warning: '#F2BC5E',
  error: '#FF949B',
  header: '#06090D',
  heroTop: '#1E2663',
  heroBottom: '#0D4673',
  tint1: '#17506F',
  tint2: '#1A394E',
};

export const palettes = {light, dark};

export const PaletteContext = createContext(light);

export function usePalette(): Palette {
  return useContext(PaletteContext);
}
