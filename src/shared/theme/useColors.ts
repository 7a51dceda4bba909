import { StyleSheet, useColorScheme } from 'react-native';

import { type Colors, darkColors, lightColors } from './palette';

export function useColors(): Colors {
  return useColorScheme() === 'dark' ? darkColors : lightColors;
}

/** Builds a light and a dark style sheet once, and gives a hook that picks the system's. */
export function themedStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  build: (colors: Colors) => Styles,
): () => Styles {
  const light = StyleSheet.create<Styles>(build(lightColors));
  const dark = StyleSheet.create<Styles>(build(darkColors));
  return function useStyles() {
    return useColors() === darkColors ? dark : light;
  };
}
