import { Platform } from 'react-native';

import { phoneScreenPrivacy } from './screenPrivacy';

// Only the native half is faked, since the library's JavaScript has a memory of its own.
const mockWindow = { isSecure: false, blur: 0 };
jest.mock('expo-screen-capture/build/ExpoScreenCapture', () => ({
  preventScreenCapture: async () => (mockWindow.isSecure = true),
  allowScreenCapture: async () => (mockWindow.isSecure = false),
  enableAppSwitcherProtection: async (blur) => (mockWindow.blur = blur),
  disableAppSwitcherProtection: async () => (mockWindow.blur = 0),
}));

afterEach(() => jest.restoreAllMocks());

describe('on iOS', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'ios');
    await phoneScreenPrivacy.setPrivate(true);
  });

  it('blurs the app fully in the app switcher', () => {
    expect(mockWindow.blur).toBe(1);
  });

  it('takes the blur away again', async () => {
    await phoneScreenPrivacy.setPrivate(false);

    expect(mockWindow.blur).toBe(0);
  });
});

describe('on Android', () => {
  beforeEach(async () => {
    jest.replaceProperty(Platform, 'OS', 'android');
    await phoneScreenPrivacy.setPrivate(true);
  });

  it('secures the new window that a change of text size brings', async () => {
    mockWindow.isSecure = false;

    await phoneScreenPrivacy.setPrivate(true);

    expect(mockWindow.isSecure).toBe(true);
  });

  it('allows screenshots again', async () => {
    await phoneScreenPrivacy.setPrivate(false);

    expect(mockWindow.isSecure).toBe(false);
  });
});
