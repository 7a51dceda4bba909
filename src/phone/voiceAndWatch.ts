import { requireNativeModule, requireOptionalNativeModule } from 'expo';
import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
// On Android these two are undefined, and the library loads no native code.
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import type { VoiceAndWatch } from '@/lib/services/voiceAndWatch';

/** intents/VoiceSummary.swift */
interface VoiceSummary {
  save(json: string): Promise<void>;
}

/** native/LaunchAction.swift. Android's shortcuts are links, and need no such module. */
interface LaunchAction {
  readId(): string | null;
}

function createWatchSender(): (json: string) => void {
  let summary: string | null = null;

  function send(): void {
    // As one string, since a property list cannot hold a missing expiry date's null.
    if (summary !== null) updateApplicationContext({ summary });
  }

  // iOS refuses a context until there is a watch app to take it.
  watchEvents.addListener('installed', send);
  watchEvents.addListener('reachability', send);

  return (json) => {
    summary = json;
    send();
  };
}

function createApplePublisher(): VoiceAndWatch['publish'] {
  const sendToWatch = createWatchSender();
  let savedForSiri: string | null = null;

  return async (summary) => {
    const json = JSON.stringify(summary);
    sendToWatch(json);

    // Each save makes Siri learn its phrases again.
    if (json === savedForSiri) return;
    await requireNativeModule<VoiceSummary>('VoiceSummary').save(json);
    savedForSiri = json;
  };
}

function listenForQuickActions(): VoiceAndWatch['onQuickAction'] {
  let unheardId = requireOptionalNativeModule<LaunchAction>('LaunchAction')?.readId() ?? null;
  let listener: ((id: string) => void) | null = null;

  QuickActions.addListener(({ id }) => {
    if (listener) listener(id);
    else unheardId = id;
  });

  return (newListener) => {
    listener = newListener;
    if (unheardId !== null) listener(unheardId);
    unheardId = null;
    return () => {
      listener = null;
    };
  };
}

export function createPhoneVoiceAndWatch(): VoiceAndWatch {
  const needsSummary = Platform.OS === 'ios';
  return {
    needsSummary,
    publish: needsSummary ? createApplePublisher() : async () => undefined,
    onQuickAction: listenForQuickActions(),
  };
}

export const phoneVoiceAndWatch: VoiceAndWatch = createPhoneVoiceAndWatch();
