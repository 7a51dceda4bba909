import { useWindowDimensions } from 'react-native';

const SHORT_BELOW = 640;

/** Whether few lines fit, on a small phone or with large text. */
export function useIsShortScreen(): boolean {
  const { height, fontScale } = useWindowDimensions();
  return height / fontScale < SHORT_BELOW;
}
