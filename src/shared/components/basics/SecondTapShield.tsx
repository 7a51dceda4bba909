import { type ReactNode, useEffect } from 'react';
import { StyleSheet, View } from 'react-native';

import { FINGER_DRIFT, useLastTap } from './lastTap';

const DOUBLE_TAP_MS = 500;

/**
 * Covers the place of the last tap for a moment, so that a second one lands on nothing that moved
 * under the finger, a native switch or text field included. It goes over the whole app.
 */
export function SecondTapShield(): ReactNode {
  const { point } = useLastTap();

  useEffect(() => {
    if (!point) return undefined;
    const timer = setTimeout(() => useLastTap.setState({ point: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [point]);

  if (!point) return null;
  return (
    <View style={[StyleSheet.absoluteFill, styles.stage]}>
      <View collapsable={false} style={[styles.shield, { left: point.x, top: point.y }]} />
    </View>
  );
}

const styles = StyleSheet.create({
  stage: { overflow: 'hidden', pointerEvents: 'box-none' },
  shield: {
    position: 'absolute',
    width: 2 * FINGER_DRIFT,
    height: 2 * FINGER_DRIFT,
    margin: -FINGER_DRIFT,
  },
});
