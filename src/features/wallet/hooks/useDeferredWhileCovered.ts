import { useIsFocused } from 'expo-router';
import { useDeferredValue } from 'react';

/** Lets the screen in front draw a change before the Wallet behind it does. */
export function useDeferredWhileCovered<Value>(value: Value): Value {
  const deferred = useDeferredValue(value);
  return useIsFocused() ? value : deferred;
}
