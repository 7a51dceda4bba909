import { type ReactNode, useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useToast } from './toast';
import { icons } from '../../icons';
import { radius, size, space, themedStyles } from '../../theme';
import { Icon } from '../basics/Icon';
import { Text } from '../basics/Text';

const CONFIRMATION_MS = 2500;
const ERROR_MS = 7000;

/** At the top of the screen, where the keyboard cannot hide it. */
export function ToastView(): ReactNode {
  const styles = useStyles();
  const insets = useSafeAreaInsets();
  const { toast } = useToast();

  useEffect(() => {
    if (!toast) return undefined;
    const duration = toast.isError ? ERROR_MS : CONFIRMATION_MS;
    const timer = setTimeout(() => useToast.setState({ toast: null }), duration);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <View style={[styles.stage, { top: insets.top + space.sm }]}>
      <View role="status" style={[styles.toast, toast.isError && styles.error]}>
        <Icon icon={toast.isError ? icons.warning : icons.check} tone="page" size={18} />
        <Text variant="label" tone="page" style={styles.message}>
          {toast.message}
        </Text>
      </View>
    </View>
  );
}

const useStyles = themedStyles((colors) => ({
  stage: {
    position: 'absolute',
    left: size.gutter,
    right: size.gutter,
    alignItems: 'center',
    pointerEvents: 'none',
  },
  toast: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.md,
    paddingVertical: 10,
    borderRadius: radius.lg,
    backgroundColor: colors.text,
  },
  error: { backgroundColor: colors.expired },
  message: { flexShrink: 1 },
}));
