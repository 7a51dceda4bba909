import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { keepNumbersWithWords } from '@/lib/text';
import { Text } from '@/shared/components';
import { space, type Tone } from '@/shared/theme';

// Any larger, and "30 September" is wider than a small phone.
const MOST_TEXT_SCALE = 1.2;

interface HeadlineProps {
  figure: string;
  detail: string;
  tone?: Tone;
  /** The line above the figure. */
  children: ReactNode;
}

export function Headline({ figure, detail, tone, children }: HeadlineProps): ReactNode {
  return (
    <View style={styles.headline}>
      {children}
      <Text role="heading" variant="figure" tone={tone} maxFontSizeMultiplier={MOST_TEXT_SCALE}>
        {keepNumbersWithWords(figure)}
      </Text>
      <Text variant="label" tone="textSecondary" style={styles.detail}>
        {detail}
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  // The line above is a touch target, which brings its own room.
  headline: { marginTop: -space.sm },
  detail: { marginTop: 2 },
});
