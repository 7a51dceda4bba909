import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { Icon, Tappable, Text } from '@/shared/components';
import { darkColors, radius, space, type TextVariant } from '@/shared/theme';

import { strings } from '../strings';

// The camera's view is dark in either theme.
const { text: PAPER, page: INK, well: WELL } = darkColors;
// The window stays in the middle of the screen, so the words around it cannot scroll.
const MAX_TEXT_SCALE = 1.3;

interface ControlProps {
  label: string;
  disabled?: boolean;
  onPress(): void;
}

export function CameraText(text: { variant: TextVariant; children: string }): ReactNode {
  return <Text {...text} centered maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.light} />;
}

/** With `isOn` it is a switch. */
export function RoundButton({
  icon,
  label,
  isOn,
  disabled,
  onPress,
}: ControlProps & { icon: string; isOn?: boolean }): ReactNode {
  return (
    <Tappable
      role={isOn === undefined ? 'button' : 'switch'}
      aria-label={label}
      aria-checked={isOn}
      disabled={disabled}
      onPress={() => onPress()}
      style={[styles.round, isOn && styles.lit]}
    >
      <Icon icon={icon} color={isOn ? INK : PAPER} />
    </Tappable>
  );
}

export function PillButton({ label, disabled, onPress }: ControlProps): ReactNode {
  return (
    <Tappable disabled={disabled} onPress={() => onPress()} style={[styles.pill, styles.lit]}>
      <Text strong centered maxFontSizeMultiplier={MAX_TEXT_SCALE} style={styles.dark}>
        {label}
      </Text>
    </Tappable>
  );
}

export function Shutter({ disabled, onPress }: Omit<ControlProps, 'label'>): ReactNode {
  return (
    <Tappable
      aria-label={strings.shutter}
      disabled={disabled}
      onPress={() => onPress()}
      style={styles.ring}
    >
      <View style={[styles.disc, styles.lit]} />
    </Tappable>
  );
}

const styles = StyleSheet.create({
  light: { color: PAPER },
  dark: { color: INK },
  round: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: WELL,
  },
  lit: { backgroundColor: PAPER },
  pill: { justifyContent: 'center', paddingHorizontal: space.lg, borderRadius: radius.round },
  ring: { padding: space.xs, borderWidth: 2, borderColor: PAPER, borderRadius: radius.round },
  disc: { width: 62, height: 62, borderRadius: radius.round },
});
