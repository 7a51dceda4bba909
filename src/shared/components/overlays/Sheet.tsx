import { type ReactNode, useEffect } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Overlay } from './Overlay';
import { useAnnouncement } from '../../hooks/useAnnouncement';
import { icons } from '../../icons';
import { strings } from '../../strings';
import { radius, size, space, themedStyles } from '../../theme';
import { IconButton } from '../basics/IconButton';
import { acceptTap } from '../basics/lastTap';
import { Text } from '../basics/Text';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the whole height and leaves scrolling to a list inside. */
  holdsList?: boolean;
  children: ReactNode;
}

const RISE = 80;
const DRAG_TO_CLOSE = 80;

function SheetPanel({ title, onClose, holdsList, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const shown = useSharedValue(0);
  const dragged = useSharedValue(0);

  useAnnouncement(title);
  useEffect(() => shown.set(withTiming(1, { duration: 180 })), [shown]);

  const drag = Gesture.Pan()
    .runOnJS(true)
    .activeOffsetY(space.sm)
    .onUpdate(({ translationY }) => dragged.set(Math.max(0, translationY)))
    .onEnd(({ translationY }) => {
      if (translationY > DRAG_TO_CLOSE) onClose();
      dragged.set(withTiming(0));
    });
  const fade = useAnimatedStyle(() => ({ opacity: shown.get() }));
  const rise = useAnimatedStyle(() => ({
    transform: [{ translateY: (1 - shown.get()) * RISE + dragged.get() }],
  }));

  return (
    <Animated.View style={[styles.scrim, { paddingTop: insets.top + space.lg }, fade]}>
      <Pressable
        aria-hidden
        accessible={false}
        tabIndex={-1}
        onPress={(event) => {
          if (acceptTap(event)) onClose();
        }}
        style={StyleSheet.absoluteFill}
      />
      <KeyboardAvoidingView behavior="padding" style={styles.stage}>
        <Animated.View
          role="dialog"
          aria-label={title}
          style={[styles.panel, holdsList && styles.fill, rise]}
        >
          <GestureDetector gesture={drag}>
            <View collapsable={false}>
              <View style={styles.handle} />
              <View style={styles.header}>
                <Text role="heading" variant="heading" style={styles.fill}>
                  {title}
                </Text>
                <IconButton
                  icon={icons.close}
                  label={strings.close}
                  tone="textQuiet"
                  size={20}
                  onPress={onClose}
                />
              </View>
            </View>
          </GestureDetector>
          {holdsList ? (
            <View style={[styles.body, styles.fill, { paddingBottom: insets.bottom }]}>
              {children}
            </View>
          ) : (
            <ScrollView
              keyboardShouldPersistTaps="handled"
              alwaysBounceVertical={false}
              contentContainerStyle={[styles.body, { paddingBottom: insets.bottom + space.lg }]}
            >
              {children}
            </ScrollView>
          )}
        </Animated.View>
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

/** A bottom sheet, open for as long as it is mounted. Keep what is typed in it in a child's state. */
export function Sheet(props: SheetProps): ReactNode {
  return (
    <Overlay onClose={props.onClose}>
      <SheetPanel {...props} />
    </Overlay>
  );
}

const useStyles = themedStyles((colors) => ({
  fill: { flex: 1 },
  scrim: { flex: 1, overflow: 'hidden', backgroundColor: colors.scrim },
  stage: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', pointerEvents: 'box-none' },
  panel: {
    width: '100%',
    maxWidth: size.column,
    flexShrink: 1,
    borderTopLeftRadius: radius.xl,
    borderTopRightRadius: radius.xl,
    backgroundColor: colors.card,
  },
  handle: {
    alignSelf: 'center',
    width: 36,
    height: 4,
    marginVertical: space.sm,
    borderRadius: radius.round,
    backgroundColor: colors.divider,
  },
  header: { flexDirection: 'row', alignItems: 'center', paddingLeft: space.lg, paddingRight: 12 },
  body: { gap: space.md, paddingHorizontal: space.lg, paddingTop: space.xs },
}));
