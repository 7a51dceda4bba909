import { type ReactNode, useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { KeyboardAwareScrollView, KeyboardStickyView } from 'react-native-keyboard-controller';
import { SafeAreaView, useSafeAreaInsets } from 'react-native-safe-area-context';

import { Header } from './Header';
import { RevealContext, useReveal } from './useReveal';
import { goBack } from '../../navigation';
import { size, space, themedStyles } from '../../theme';

interface ScreenProps {
  title: string;
  /** Goes back unless told otherwise. Null hides the control. */
  onBack?: (() => void) | null;
  /** A control at the header's end. */
  action?: ReactNode;
  /** The main button. It stays in view, above the keyboard too. */
  footer?: ReactNode;
  children: ReactNode;
}

/** A screen above the tabs: a header, a scrolling column of sections, and a footer. */
export function Screen({
  title,
  onBack = goBack,
  action,
  footer,
  children,
}: ScreenProps): ReactNode {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const [footerHeight, setFooterHeight] = useState(0);
  const { reveal, contentRef, scrollProps } = useReveal();

  return (
    <SafeAreaView edges={['top', 'left', 'right']} style={styles.screen}>
      <Header title={title} onBack={onBack} action={action} />
      <KeyboardAwareScrollView
        {...scrollProps}
        bottomOffset={footerHeight + space.xl}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={styles.scrolled}
      >
        <View
          ref={contentRef}
          style={[styles.column, styles.content, !footer && { marginBottom: bottom }]}
        >
          <RevealContext value={reveal}>{children}</RevealContext>
        </View>
      </KeyboardAwareScrollView>
      {Boolean(footer) && (
        <KeyboardStickyView offset={{ opened: bottom }}>
          <View style={[styles.footer, { paddingBottom: bottom }]}>
            <View
              onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}
              style={[styles.column, styles.buttons]}
            >
              {footer}
            </View>
          </View>
        </KeyboardStickyView>
      )}
    </SafeAreaView>
  );
}

const useStyles = themedStyles((colors) => ({
  screen: { flex: 1, backgroundColor: colors.page },
  scrolled: { flexGrow: 1 },
  column: {
    width: '100%',
    maxWidth: size.column,
    alignSelf: 'center',
    paddingHorizontal: size.gutter,
  },
  content: { flexGrow: 1, gap: space.lg, paddingTop: space.sm, paddingBottom: space.xl },
  footer: {
    borderTopWidth: StyleSheet.hairlineWidth,
    borderTopColor: colors.divider,
    backgroundColor: colors.page,
  },
  buttons: { gap: space.sm, paddingVertical: 12 },
}));
