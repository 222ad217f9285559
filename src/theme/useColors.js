import { useColorScheme } from 'react-native';
import { DARK_COLORS, LIGHT_COLORS } from './palettes';

/** Returns the palette that matches the system's light or dark setting. */
export const useColors = () =>
  useColorScheme() === 'dark' ? DARK_COLORS : LIGHT_COLORS;

/**
 * Returns a hook that gives `createStyles(colors)` for the current palette.
 * Each palette's styles are created once.
 */
export const createStylesHook = createStyles => {
  const stylesByPalette = new Map();
  return function useStyles() {
    const colors = useColors();
    if (!stylesByPalette.has(colors)) {
      stylesByPalette.set(colors, createStyles(colors));
    }
    return stylesByPalette.get(colors);
  };
};
