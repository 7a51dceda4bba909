import {
  allowScreenCaptureAsync,
  disableAppSwitcherProtectionAsync,
  enableAppSwitcherProtectionAsync,
  preventScreenCaptureAsync,
} from 'expo-screen-capture';
import { Platform } from 'react-native';

import type { ScreenPrivacy } from '@/lib/services/screenPrivacy';

const FULL_BLUR = 1;

export const phoneScreenPrivacy: ScreenPrivacy = {
  async setPrivate(isPrivate) {
    if (Platform.OS === 'ios') {
      return isPrivate
        ? enableAppSwitcherProtectionAsync(FULL_BLUR)
        : disableAppSwitcherProtectionAsync();
    }
    // Android has one flag for both the app switcher and screenshots, and a rebuilt window lacks it.
    // The library sets it only while it believes it to be unset, so it is always cleared first.
    await allowScreenCaptureAsync();
    if (isPrivate) await preventScreenCaptureAsync();
  },
};
