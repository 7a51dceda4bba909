import { Platform, type TextStyle } from 'react-native';

export const space = { xs: 4, sm: 8, md: 16, lg: 24, xl: 40 };
export const radius = { sm: 10, md: 14, lg: 20, xl: 24, round: 999 };

export const size = {
  /** The margin between the screen's edge and its content. */
  gutter: 20,
  touch: 44,
  row: 54,
  header: 56,
  /** Lines longer than this are hard to read on a tablet. */
  column: 640,
};

export const textVariants = {
  /** The one loud figure of a screen. */
  figure: { fontSize: 34, lineHeight: 40, fontWeight: '700', letterSpacing: -0.8 },
  title: { fontSize: 28, lineHeight: 36, fontWeight: '700', letterSpacing: -0.5 },
  heading: { fontSize: 20, lineHeight: 26, fontWeight: '600', letterSpacing: -0.3 },
  body: { fontSize: 16, lineHeight: 22 },
  label: { fontSize: 15, lineHeight: 21 },
  caption: { fontSize: 13, lineHeight: 17 },
} satisfies Record<string, TextStyle>;

export type TextVariant = keyof typeof textVariants;

export const monospace: string = Platform.select({ ios: 'Menlo', default: 'monospace' });
