import { useEffect, useEffectEvent } from 'react';
import { BackHandler } from 'react-native';

/** Takes Android's back button, which would otherwise leave the whole screen. */
export function useBackButton(isActive: boolean, onPress: () => void): void {
  const press = useEffectEvent(onPress);

  useEffect(() => {
    if (!isActive) return undefined;
    const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
      press();
      return true;
    });
    return () => subscription.remove();
  }, [isActive]);
}
