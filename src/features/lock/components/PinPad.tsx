import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Text } from '@/shared/components';
import { useAnnouncement } from '@/shared/hooks';
import { radius, space, textVariants, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import { type IconKeyProps, Keypad } from './Keypad';

interface PinPadProps {
  title: string;
  hint?: string;
  /** Takes the hint's place, and is read out. */
  error?: string;
  digits: string;
  /** How many dots to draw before any is filled. */
  dots: number;
  onChange(digits: string): void;
  disabled?: boolean;
  cornerKey?: IconKeyProps | null;
}

/** A question, a dot for each digit, and the keypad. */
export function PinPad({
  title,
  hint,
  error,
  digits,
  dots,
  onChange,
  ...keypad
}: PinPadProps): ReactNode {
  const styles = useStyles();

  useAnnouncement(title);
  useAnnouncement(error);

  return (
    <View style={styles.pad}>
      <Text role="heading" variant="heading" centered>
        {title}
      </Text>
      <View
        accessible
        role="img"
        aria-label={strings.digitsEntered(digits.length)}
        style={styles.dots}
      >
        {Array.from({ length: Math.max(dots, digits.length) }, (_, index) => (
          <View key={index} style={[styles.dot, index < digits.length && styles.filled]} />
        ))}
      </View>
      <Text
        variant="label"
        tone={error ? 'expired' : 'textSecondary'}
        centered
        tabular
        style={styles.message}
      >
        {error ?? hint}
      </Text>
      <Keypad
        {...keypad}
        onDigit={(digit) => onChange(digits + digit)}
        onDelete={() => onChange(digits.slice(0, -1))}
      />
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  pad: { alignItems: 'center', gap: space.md },
  dots: { flexDirection: 'row', gap: space.md },
  dot: {
    width: 14,
    height: 14,
    borderRadius: radius.round,
    borderWidth: 1.5,
    borderColor: colors.text,
  },
  filled: { backgroundColor: colors.text },
  // Room for two lines, so that the keys stay under the thumb when a message appears.
  message: { maxWidth: 280, minHeight: 2 * textVariants.label.lineHeight },
}));
