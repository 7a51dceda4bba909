import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { type Colors, darkColors, lightColors } from './palette';

/** The root follows the system's scheme, so that each text and icon need not listen to it. */
export const ColorsContext = createContext<Colors>(lightColors);

export function useColors(): Colors {
  return useContext(ColorsContext);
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
