import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps as NativeTextProps } from 'react-native';

import { monospace, type TextVariant, textVariants, type Tone, useColors } from '../../theme';

interface TextProps extends NativeTextProps {
  variant?: TextVariant;
  tone?: Tone;
  strong?: boolean;
  centered?: boolean;
  /** For document numbers and the machine-readable zone. */
  mono?: boolean;
  /** For dates and counts that line up or tick. */
  tabular?: boolean;
}

// Large type is legible already, and at full scale one word would fill a line.
const MAX_SCALES: Partial<Record<TextVariant, number>> = { figure: 1.3, title: 1.4, heading: 1.6 };

export function Text({
  variant = 'body',
  tone = 'text',
  strong,
  centered,
  mono,
  tabular,
  style,
  ...rest
}: TextProps): ReactNode {
  const colors = useColors();
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALES[variant] ?? 2}
      {...rest}
      style={[
        textVariants[variant],
        { color: colors[tone] },
        strong && styles.strong,
        centered && styles.centered,
        mono && styles.mono,
        tabular && styles.tabular,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  strong: { fontWeight: '600' },
  centered: { textAlign: 'center' },
  mono: { fontFamily: monospace },
  tabular: { fontVariant: ['tabular-nums'] },
});
