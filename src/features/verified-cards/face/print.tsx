import { createContext, type ReactNode, useContext } from 'react';
import { Platform, Text, type TextProps, type TextStyle } from 'react-native';

import { monospace } from '@/shared/theme';

import { type Paper, PAPERS } from './papers';

/** A card is laid out in these units, and printed at any width. */
export const CARD = { width: 340, height: 547, corner: 22, margin: 26 };
export const PORTRAIT = { width: 105, height: 135, centreY: 160 };

interface Print {
  paper: Paper;
  /** Points to one of the card's units. */
  unit: number;
}

export const PrintContext = createContext<Print>({ paper: PAPERS.ivory, unit: 1 });

export function usePrint(): Print {
  return useContext(PrintContext);
}

const TYPEFACES = {
  plain: {},
  strong: { fontWeight: '600', fontVariant: ['tabular-nums'] },
  capitals: { fontWeight: '600', textTransform: 'uppercase' },
  serif: { fontFamily: Platform.select({ ios: 'Georgia', default: 'serif' }) },
  mono: { fontFamily: monospace, fontWeight: '600' },
} satisfies Record<string, TextStyle>;

const LINE_HEIGHT = 1.25;
const CAPITALS_SPACING = 0.14;

interface PrintedProps extends TextProps {
  size: number;
  typeface?: keyof typeof TYPEFACES;
  ink?: 'ink' | 'quietInk' | 'accent';
}

/** Words on a card. They grow with the card, which can be zoomed, and not with the system's text. */
export function Printed({
  size,
  typeface = 'plain',
  ink = 'ink',
  style,
  ...text
}: PrintedProps): ReactNode {
  const { paper, unit } = usePrint();
  const fontSize = size * unit;
  const letterSpacing = typeface === 'capitals' ? fontSize * CAPITALS_SPACING : 0;
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={1}
      {...text}
      style={[
        TYPEFACES[typeface],
        { color: paper[ink], fontSize, letterSpacing, lineHeight: fontSize * LINE_HEIGHT },
        style,
      ]}
    />
  );
}
