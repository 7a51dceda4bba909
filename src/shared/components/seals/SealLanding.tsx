import { type ReactNode, useEffect } from 'react';
import Animated, {
  Easing,
  interpolate,
  useAnimatedStyle,
  useSharedValue,
  withTiming,
} from 'react-native-reanimated';

import { useServices } from '@/lib/ServicesContext';

const DURATION_MS = 420;
// The part of the way at which the seal meets the paper.
const CONTACT = 0.6;

/** Drops a new seal onto the page with a haptic tap. Under Reduce Motion it is simply there. */
export function SealLanding({ children }: { children: ReactNode }): ReactNode {
  const { system } = useServices();
  const progress = useSharedValue(0);

  useEffect(() => {
    progress.set(withTiming(1, { duration: DURATION_MS, easing: Easing.inOut(Easing.quad) }));
    const tap = setTimeout(() => system.hapticTap(), DURATION_MS * CONTACT);
    return () => clearTimeout(tap);
  }, [progress, system]);

  const style = useAnimatedStyle(() => ({
    opacity: interpolate(progress.get(), [0, CONTACT, 1], [0, 1, 1]),
    transform: [{ scale: interpolate(progress.get(), [0, CONTACT, 1], [1.8, 0.95, 1]) }],
  }));

  return <Animated.View style={style}>{children}</Animated.View>;
}
