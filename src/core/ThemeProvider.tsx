import {useMemo, type ReactNode} from 'react';
import {useColorScheme} from 'react-native';
import {PaperProvider} from 'react-native-paper';
import {paperTheme} from '../utils/libraryThemes';
import {PaletteContext, palettes} from '../utils/palette';

interface ThemeProviderProps {
  children: ReactNode;
}

/** Follows the phone's light or dark setting. */
const ThemeProvider = ({children}: ThemeProviderProps) => {
  const palette = useColorScheme() === 'dark' ? palettes.dark : palettes.light;
  const theme = useMemo(() => paperTheme(palette), [palette]);
  return (
    <PaletteContext value={palette}>
      <PaperProvider theme={theme}>{children}</PaperProvider>
    </PaletteContext>
  );
};

export default ThemeProvider;
