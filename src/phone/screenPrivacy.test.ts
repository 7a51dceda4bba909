import * as screenCapture from 'expo-screen-capture';
import { Platform } from 'react-native';

import { phoneScreenPrivacy } from './screenPrivacy';

jest.mock('expo-screen-capture', () => ({
  allowScreenCaptureAsync: jest.fn(),
  disableAppSwitcherProtectionAsync: jest.fn(),
  enableAppSwitcherProtectionAsync: jest.fn(),
  preventScreenCaptureAsync: jest.fn(),
}));

afterEach(() => jest.restoreAllMocks());

it('blurs the app fully in the iOS app switcher', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await phoneScreenPrivacy.setPrivate(true);

  expect(screenCapture.enableAppSwitcherProtectionAsync).toHaveBeenCalledWith(1);
});

it('takes the iOS blur away again', async () => {
  jest.replaceProperty(Platform, 'OS', 'ios');

  await phoneScreenPrivacy.setPrivate(false);

  expect(screenCapture.disableAppSwitcherProtectionAsync).toHaveBeenCalled();
});

it('marks the Android window as secure', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await phoneScreenPrivacy.setPrivate(true);

  expect(screenCapture.preventScreenCaptureAsync).toHaveBeenCalled();
});

it('takes the Android mark away again', async () => {
  jest.replaceProperty(Platform, 'OS', 'android');

  await phoneScreenPrivacy.setPrivate(false);

  expect(screenCapture.allowScreenCaptureAsync).toHaveBeenCalled();
});
