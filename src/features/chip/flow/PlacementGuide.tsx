import { memo, type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import Animated, {
  type SharedValue,
  useAnimatedStyle,
  useSharedValue,
  withDelay,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';

import { radius, themedStyles } from '@/shared/theme';

import { phoneAntenna } from './antenna';
import { PASSPORT, PassportArt, PHONE, PhoneArt } from './placementArt';

const RIPPLE_SIZE = 132;
const LIFT = { x: 64, y: 22, degrees: 12 };

/** From 0, on the page, to 1, held beside it. Under Reduce Motion it stays on the page. */
function useLift(isMoving: boolean): SharedValue<number> {
  const lift = useSharedValue(0);
  useEffect(() => {
    if (!isMoving) return;
    const away = withDelay(1600, withTiming(1, { duration: 600 }));
    const back = withDelay(300, withTiming(0, { duration: 1100 }));
    lift.set(withRepeat(withSequence(away, back), -1));
  }, [isMoving, lift]);
  return lift;
}

function useRipple(): SharedValue<number> {
  const spread = useSharedValue(0);
  useEffect(() => spread.set(withRepeat(withTiming(1, { duration: 1200 }), -1)), [spread]);
  return spread;
}

/** Shows where this kind of phone goes on a passport: being put there, or resting there. */
export const PlacementGuide = memo(function PlacementGuide({
  isMoving,
}: {
  isMoving: boolean;
}): ReactNode {
  const styles = useStyles();
  const antenna = phoneAntenna();
  const phoneTop = PASSPORT.chipY - PHONE.antennaY[antenna];
  const lift = useLift(isMoving);
  const spread = useRipple();

  const phone = useAnimatedStyle(() => ({
    transform: [
      { translateX: lift.get() * LIFT.x },
      { translateY: lift.get() * LIFT.y },
      { rotate: `${lift.get() * LIFT.degrees}deg` },
    ],
  }));
  const ripple = useAnimatedStyle(() => ({
    opacity: (1 - spread.get()) * (1 - lift.get()),
    transform: [{ scale: 0.25 + spread.get() * 0.75 }],
  }));

  return (
    <View aria-hidden style={styles.stage}>
      <View style={{ width: PASSPORT.width, height: phoneTop + PHONE.height }}>
        <PassportArt />
        <Animated.View style={[styles.phone, { top: phoneTop }, phone]}>
          <PhoneArt antenna={antenna} />
        </Animated.View>
        <Animated.View style={[styles.ripple, ripple]} />
      </View>
    </View>
  );
});

const useStyles = themedStyles((colors) => ({
  stage: { flexGrow: 1, alignItems: 'center', justifyContent: 'center' },
  phone: { position: 'absolute', left: PASSPORT.chipX - PHONE.width / 2 },
  ripple: {
    position: 'absolute',
    left: PASSPORT.chipX - RIPPLE_SIZE / 2,
    top: PASSPORT.chipY - RIPPLE_SIZE / 2,
    width: RIPPLE_SIZE,
    height: RIPPLE_SIZE,
    borderRadius: radius.round,
    borderWidth: 3,
    borderColor: colors.verified,
  },
}));
