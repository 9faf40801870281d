import { DefaultTheme, type Theme } from '@react-navigation/native';
// Paper's Babel plugin does not know this theme as MD3LightTheme, and would bundle all of Paper.
import { DefaultTheme as PaperTheme, type MD3Theme } from 'react-native-paper';
import colors from './colors.json';

/** Tailwind reads the same file, so `text-plum` and `COLORS.plum` are one colour. */
export const COLORS = colors;
export type Color = keyof typeof COLORS;

const { white } = COLORS;

export const PAPER_THEME: MD3Theme = {
  ...PaperTheme,
  colors: {
    ...PaperTheme.colors,
    primary: COLORS.plum,
    primaryContainer: COLORS.ink,
    onPrimaryContainer: white,
    secondary: COLORS.ink,
    secondaryContainer: COLORS.durian,
    onSecondaryContainer: COLORS.ink,
    background: white,
    surface: white,
    onSurface: COLORS.ink,
    surfaceVariant: COLORS.line,
    onSurfaceVariant: COLORS.muted,
    inverseSurface: COLORS.ink,
    inverseOnSurface: white,
    inversePrimary: COLORS.durian,
    outline: COLORS.outline,
    outlineVariant: COLORS.line,
    error: COLORS.bad,
    backdrop: `${COLORS.ink}80`,
    elevation: {
      level0: COLORS.transparent,
      level1: white,
      level2: white,
      level3: white,
      level4: white,
      level5: white,
    },
  },
};

export const NAVIGATION_THEME: Theme = {
  ...DefaultTheme,
  colors: { ...DefaultTheme.colors, background: white, primary: COLORS.plum },
};
