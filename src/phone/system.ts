import { setStringAsync } from 'expo-clipboard';
import { impactAsync, ImpactFeedbackStyle } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Linking, Share } from 'react-native';

import type { System } from '@/lib/services/system';

export const phoneSystem: System = {
  async copyText(text) {
    await setStringAsync(text);
  },
  async shareText(message) {
    await Share.share({ message });
  },
  shareFile: (uri, mimeType) => shareAsync(uri, { mimeType }),
  openUrl: (url) => Linking.openURL(url),
  openSettings: () => Linking.openSettings(),
  hapticTap() {
    // A tablet may have nothing to tap with.
    impactAsync(ImpactFeedbackStyle.Medium).catch(() => undefined);
  },
};
