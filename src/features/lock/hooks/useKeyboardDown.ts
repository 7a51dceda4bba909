import { useEffect } from 'react';
import { Keyboard } from 'react-native';

/** The keyboard is drawn above everything, and would type into a field behind the lock. */
export function useKeyboardDown(): void {
  useEffect(() => {
    Keyboard.dismiss();
    const subscription = Keyboard.addListener('keyboardDidShow', () => Keyboard.dismiss());
    return () => subscription.remove();
  }, []);
}
