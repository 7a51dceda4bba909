import type { ReactNode } from 'react';
import { useWindowDimensions, View, type ViewStyle } from 'react-native';

import { Icon, Tappable, Text } from '@/shared/components';
import { radius, space, themedStyles } from '@/shared/theme';

import { strings } from '../strings';
import { BACKSPACE_ICON } from '../utils/icons';

export interface IconKeyProps {
  icon: string;
  label: string;
  onPress(): void;
  disabled?: boolean;
}

interface KeypadProps {
  onDigit(digit: string): void;
  onDelete(): void;
  disabled?: boolean;
  /** Goes to the left of the zero, and works while the rest is disabled. */
  cornerKey?: IconKeyProps | null;
}

const UPPER_ROWS = ['123', '456', '789'];
const HEIGHT_FOR_LARGE_KEYS = 700;

function useKeyStyle(): ViewStyle {
  const side = useWindowDimensions().height >= HEIGHT_FOR_LARGE_KEYS ? 72 : 56;
  return { width: side, height: side, alignItems: 'center', justifyContent: 'center' };
}

function IconKey({ icon, label, onPress, disabled }: IconKeyProps): ReactNode {
  const keyStyle = useKeyStyle();
  return (
    <Tappable
      repeats
      aria-label={label}
      onPress={() => onPress()}
      disabled={disabled}
      style={keyStyle}
    >
      <Icon icon={icon} size={30} />
    </Tappable>
  );
}

export function Keypad({ onDigit, onDelete, disabled, cornerKey }: KeypadProps): ReactNode {
  const styles = useStyles();
  const keyStyle = useKeyStyle();

  function digitKey(digit: string): ReactNode {
    return (
      <Tappable
        key={digit}
        repeats
        onPress={() => onDigit(digit)}
        disabled={disabled}
        style={[keyStyle, styles.digitKey]}
      >
        <Text variant="title" tabular style={styles.digit}>
          {digit}
        </Text>
      </Tappable>
    );
  }

  return (
    <View style={styles.keypad}>
      {UPPER_ROWS.map((digits) => (
        <View key={digits} style={styles.row}>
          {[...digits].map(digitKey)}
        </View>
      ))}
      <View style={styles.row}>
        {cornerKey ? <IconKey {...cornerKey} /> : <View style={keyStyle} />}
        {digitKey('0')}
        <IconKey
          icon={BACKSPACE_ICON}
          label={strings.deleteDigit}
          onPress={onDelete}
          disabled={disabled}
        />
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  keypad: { gap: 12 },
  row: { flexDirection: 'row', gap: space.lg },
  digitKey: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  digit: { fontWeight: '400' },
}));
