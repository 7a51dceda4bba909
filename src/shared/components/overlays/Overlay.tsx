import { NavigationContext } from 'expo-router/react-navigation';
import { type ReactNode, useContext, useEffect, useId, useLayoutEffect } from 'react';
import { Keyboard } from 'react-native';

import { putOverlay, removeOverlay } from './overlayStore';

interface OverlayProps {
  onClose(): void;
  children: ReactNode;
}

/**
 * Draws its children over the whole app for as long as it is mounted. It is not a native modal,
 * which would stay above the lock screen. The children are mounted at the root, so they get the
 * root's contexts and not their screen's.
 */
export function Overlay({ onClose, children }: OverlayProps): ReactNode {
  const id = useId();
  const navigation = useContext(NavigationContext);

  useLayoutEffect(() => {
    Keyboard.dismiss();
    return () => removeOverlay(id);
  }, [id]);

  useLayoutEffect(() => {
    putOverlay({ id, content: children, close: onClose });
  }, [id, children, onClose]);

  // A link or a notification can take the screen away from under its overlay.
  useEffect(() => navigation?.addListener('blur', () => onClose()), [navigation, onClose]);

  return null;
}
