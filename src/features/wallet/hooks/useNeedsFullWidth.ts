import { useWindowDimensions } from 'react-native';

const LARGE_TEXT_ABOVE = 1.25;
const NARROW_BELOW = 375;
const LONG_WORD = /[^\s-]{13}/;

/** Whether a heading could break mid-word if anything stood beside it. */
export function useNeedsFullWidth(heading: string): boolean {
  const { width, fontScale } = useWindowDimensions();
  return (
    fontScale > LARGE_TEXT_ABOVE || (width / fontScale < NARROW_BELOW && LONG_WORD.test(heading))
  );
}
