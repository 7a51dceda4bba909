import { useNavigation } from 'expo-router';
import { usePreventRemove } from 'expo-router/react-navigation';
import { useRef } from 'react';

import { confirm } from '../components/overlays/confirm';
import { strings } from '../strings';

/** Asks before a screen with unsaved input is left. Gives a function to call once it is saved. */
export function useLeaveGuard(hasUnsavedInput: boolean): () => void {
  const navigation = useNavigation();
  const isSaved = useRef(false);

  usePreventRemove(hasUnsavedInput, async ({ data }) => {
    const mayLeave =
      isSaved.current ||
      (await confirm({
        title: strings.discardTitle,
        message: strings.discardMessage,
        confirmLabel: strings.discard,
        cancelLabel: strings.keepEditing,
        isDestructive: true,
      }));
    if (mayLeave) navigation.dispatch(data.action);
  });

  return () => {
    isSaved.current = true;
  };
}
