import { createContext, type RefObject, useCallback, useRef } from 'react';
import type {
  NativeScrollEvent,
  NativeSyntheticEvent,
  LayoutChangeEvent,
  View,
} from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { space } from '../../theme';

type Reveal = (view: View) => void;

/** Scrolls a view of the screen into sight. */
export const RevealContext = createContext<Reveal | null>(null);

interface Revealer {
  reveal: Reveal;
  contentRef: RefObject<View | null>;
  scrollProps: {
    ref: RefObject<KeyboardAwareScrollViewRef | null>;
    onLayout(event: LayoutChangeEvent): void;
    onScroll(event: NativeSyntheticEvent<NativeScrollEvent>): void;
  };
}

export function useReveal(): Revealer {
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const contentRef = useRef<View>(null);
  const inSight = useRef({ top: 0, height: 0 });
  const isAsked = useRef(false);

  const reveal = useCallback((view: View) => {
    // A refused form marks several fields at once, and the first is the one to show.
    if (isAsked.current || !contentRef.current) return;
    isAsked.current = true;
    queueMicrotask(() => (isAsked.current = false));

    view.measureLayout(contentRef.current, (_left, y, _width, height) => {
      const { top, height: room } = inSight.current;
      if (y < top || y + height > top + room) scrollRef.current?.scrollTo({ y: y - space.md });
    });
  }, []);

  return {
    reveal,
    contentRef,
    scrollProps: {
      ref: scrollRef,
      onLayout: ({ nativeEvent }) => (inSight.current.height = nativeEvent.layout.height),
      onScroll: ({ nativeEvent }) => (inSight.current.top = nativeEvent.contentOffset.y),
    },
  };
}
