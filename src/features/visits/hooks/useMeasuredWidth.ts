import { useState } from 'react';
import { type LayoutChangeEvent, useWindowDimensions } from 'react-native';

import { size } from '@/shared/theme';

/** A view's width. Until it is laid out, it is taken to fill the screen's column. */
export function useMeasuredWidth(): [number, (event: LayoutChangeEvent) => void] {
  const window = useWindowDimensions();
  const [measured, setMeasured] = useState(0);
  const column = Math.min(window.width, size.column) - 2 * size.gutter;
  return [measured || column, ({ nativeEvent }) => setMeasured(nativeEvent.layout.width)];
}
