import { type ReactNode, useEffect } from 'react';
import { BackHandler, StyleSheet, View } from 'react-native';

import { ConfirmSheet } from './ConfirmSheet';
import { useOverlays } from './overlayStore';
import { ToastView } from './ToastView';

function Layers({ children }: { children: ReactNode }): ReactNode {
  const { overlays } = useOverlays();
  const topmost = overlays.at(-1);

  useEffect(() => {
    if (!topmost) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      topmost.close();
      return true;
    });
    return () => subscription.remove();
  }, [topmost]);

  return (
    <View style={styles.fill}>
      <View aria-hidden={topmost !== undefined} collapsable={false} style={styles.fill}>
        {children}
      </View>
      {overlays.map((overlay) => (
        <View
          key={overlay.id}
          aria-hidden={overlay !== topmost}
          collapsable={false}
          onAccessibilityEscape={() => overlay.close()}
          style={StyleSheet.absoluteFill}
        >
          {overlay.content}
        </View>
      ))}
    </View>
  );
}

/** Draws sheets, questions and toasts over its children. */
export function OverlayHost({ children }: { children: ReactNode }): ReactNode {
  return (
    <>
      <Layers>{children}</Layers>
      <ConfirmSheet />
      <ToastView />
    </>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
});
