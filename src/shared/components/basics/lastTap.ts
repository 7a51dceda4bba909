import type { GestureResponderEvent } from 'react-native';
import { create } from 'zustand';

interface Point {
  x: number;
  y: number;
}

/** How far apart, in points, the two taps of a double tap may land. */
export const FINGER_DRIFT = 28;

/** Where the last tap landed, for as long as another one there would be a double tap. */
export const useLastTap = create<{ point: Point | null }>(() => ({ point: null }));

function isSamePlace(first: Point, second: Point): boolean {
  return Math.hypot(first.x - second.x, first.y - second.y) < FINGER_DRIFT;
}

/** Notes a tap, or refuses the second of a double tap. */
export function acceptTap(event?: GestureResponderEvent): boolean {
  // A screen reader or a keyboard presses a control, and no place.
  if (!event?.nativeEvent.pageX) return true;

  const point = { x: event.nativeEvent.pageX, y: event.nativeEvent.pageY };
  const last = useLastTap.getState().point;
  if (last && isSamePlace(last, point)) return false;

  useLastTap.setState({ point });
  return true;
}
