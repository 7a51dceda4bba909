import type { ReactNode } from 'react';
import {
  Pressable,
  type PressableProps,
  type StyleProp,
  StyleSheet,
  type ViewStyle,
} from 'react-native';

import { acceptTap } from './lastTap';
import { size } from '../../theme';

interface TappableProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  /** Takes quick taps in a row, as a keypad's key does. Otherwise a double tap counts once. */
  repeats?: boolean;
}

/** Anything that can be pressed: large enough for a thumb, with a role, and visibly pressed. */
export function Tappable({ style, repeats, onPress, ...rest }: TappableProps): ReactNode {
  return (
    <Pressable
      role="button"
      {...rest}
      onPress={(event) => {
        if (repeats || acceptTap(event)) onPress?.(event);
      }}
      style={({ pressed }) => [
        styles.target,
        style,
        pressed && styles.pressed,
        rest.disabled && styles.disabled,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  target: { minHeight: size.touch, minWidth: size.touch },
  pressed: { opacity: 0.6 },
  disabled: { opacity: 0.45 },
});
