import { StyleSheet } from 'react-native';

import type { Colors } from './colors';
import { useTheme } from './ThemeProvider';

/** Returns a hook for themed styles. They are built once per palette and shared by all instances. */
export function createStyles<T extends StyleSheet.NamedStyles<T>>(buildStyles: (colors: Colors) => T): () => T {
  const stylesByPalette = new WeakMap<Colors, T>();
  return function useStyles() {
    const { colors } = useTheme();
    const styles = stylesByPalette.get(colors) ?? StyleSheet.create(buildStyles(colors));
    stylesByPalette.set(colors, styles);
    return styles;
  };
}
