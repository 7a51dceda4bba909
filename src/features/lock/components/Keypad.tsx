import type { ReactNode } from 'react';
import { View } from 'react-native';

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
const KEY_SIZE = 72;

function IconKey({ icon, label, onPress, disabled }: IconKeyProps): ReactNode {
  const styles = useStyles();
  return (
    <Tappable aria-label={label} onPress={() => onPress()} disabled={disabled} style={styles.key}>
      <Icon icon={icon} size={30} />
    </Tappable>
  );
}

export function Keypad({ onDigit, onDelete, disabled, cornerKey }: KeypadProps): ReactNode {
  const styles = useStyles();

  function digitKey(digit: string): ReactNode {
    return (
      <Tappable
        key={digit}
        onPress={() => onDigit(digit)}
        disabled={disabled}
        style={[styles.key, styles.digitKey]}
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
        {cornerKey ? <IconKey {...cornerKey} /> : <View style={styles.key} />}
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
  key: { width: KEY_SIZE, height: KEY_SIZE, alignItems: 'center', justifyContent: 'center' },
  digitKey: {
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.divider,
    backgroundColor: colors.card,
  },
  digit: { fontWeight: '400' },
}));
