/** Our palette and type, in the shapes that Paper and React Navigation take. */
import {DefaultTheme, type Theme} from '@react-navigation/native';
import {
  configureFonts,
  // Under its other name, MD3LightTheme, it pulls all of Paper into a release.
  DefaultTheme as PaperDefaultTheme,
  type MD3Theme,
} from 'react-native-paper';
import {palettes, type Palette} from './palette';
import {fontFamily} from './typeScale';

const fonts = configureFonts({
  config: {
    fontFamily: fontFamily.regular,
    fontWeight: 'normal',
    letterSpacing: 0,
  },
});

export function paperTheme(palette: Palette): MD3Theme {
  const {card, text} = palette;
  return {
    ...PaperDefaultTheme,
    dark: palette === palettes.dark,
    fonts,
    colors: {
      ...PaperDefaultTheme.colors,
      primary: palette.primary,
      onPrimary: palette.onPrimary,
      primaryContainer: palette.tint2,
      onPrimaryContainer: text,
      inversePrimary: palette.tint1,
      secondary: palette.primary,
      onSecondary: palette.onPrimary,
      secondaryContainer: palette.tint2,
      onSecondaryContainer: text,
      tertiary: palette.accent,
      onTertiary: palette.onPrimary,
      tertiaryContainer: palette.inset,
      onTertiaryContainer: text,
      error: palette.error,
      onError: palette.onPrimary,
      background: palette.page,
      onBackground: text,
      surface: card,
      onSurface: text,
      surfaceVariant: palette.inset,
      onSurfaceVariant: palette.muted,
      inverseSurface: text,
      inverseOnSurface: card,
      outline: palette.outline,
      outlineVariant: palette.divider,
      backdrop: palette.scrim,
      elevation: {
        level0: 'transparent',
        level1: card,
        level2: card,
        level3: card,
        level4: card,
        level5: card,
      },
    },
  };
}

export function navigationTheme(palette: Palette): Theme {
  return {
    ...DefaultTheme,
    dark: palette === palettes.dark,
    colors: {
      primary: palette.primary,
      background: palette.page,
      card: palette.card,
      text: palette.text,
      border: palette.divider,
      notification: palette.accent,
    },
  };
}
