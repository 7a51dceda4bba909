import vm from 'node:vm';

/** Stands in for react-native-worklets' function of this name. */
export function scheduleOnRN(callback, value: unknown) {
  (callback.onJavaScriptThread ?? callback)(value);
}

/**
 * A worklet as react-native-worklets rebuilds it on another thread: from the code that Babel made of
 * it and a copy of what it captures, with no other globals than the language's own.
 */
export function onAnotherThread(worklet) {
  const runtime = vm.createContext({});

  function copy(value) {
    if (value === scheduleOnRN || value === null) return value;
    if (value?.__workletHash) {
      const code = vm.runInContext(`(${value.__initData.code})`, runtime);
      return code.bind({ __closure: copy(value.__closure) });
    }
    if (typeof value === 'function') {
      const refuse = () => {
        throw new Error(`${value.name} is no worklet, so another thread cannot call it`);
      };
      return Object.assign(refuse, { onJavaScriptThread: value });
    }
    if (typeof value !== 'object') return value;
    if (Array.isArray(value) || ArrayBuffer.isView(value)) return value.map(copy);
    return Object.fromEntries(Object.entries(value).map(([key, inner]) => [key, copy(inner)]));
  }

  return copy(worklet);
}
