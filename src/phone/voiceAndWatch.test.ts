import * as QuickActions from 'expo-quick-actions';
import { Platform } from 'react-native';
import { updateApplicationContext, watchEvents } from 'react-native-watch-connectivity';

import { createPhoneVoiceAndWatch } from './voiceAndWatch';

const mockSaveForSiri = jest.fn();
jest.mock('expo', () => ({
  requireNativeModule: () => ({ save: mockSaveForSiri }),
  requireOptionalNativeModule: () => ({ readId: () => 'scan' }),
}));
jest.mock('expo-quick-actions', () => ({ addListener: jest.fn() }));
jest.mock('react-native-watch-connectivity', () => ({
  updateApplicationContext: jest.fn(),
  watchEvents: { addListener: jest.fn() },
}));

const SUMMARY = [{ id: 'a', person: 'Maya', type: 'visa', country: 'France', expiryDate: null }];
const JSON_TEXT = '[{"id":"a","person":"Maya","type":"visa","country":"France","expiryDate":null}]';

beforeEach(() => jest.clearAllMocks());

describe('the summary', () => {
  it('goes to Siri and the watch as the same text', async () => {
    await createPhoneVoiceAndWatch().publish(SUMMARY);

    expect(mockSaveForSiri).toHaveBeenCalledWith(JSON_TEXT);
    expect(updateApplicationContext).toHaveBeenCalledWith({ summary: JSON_TEXT });
  });

  it('is not saved for Siri again while it is unchanged', async () => {
    const voiceAndWatch = createPhoneVoiceAndWatch();

    await voiceAndWatch.publish(SUMMARY);
    await voiceAndWatch.publish(SUMMARY);

    expect(mockSaveForSiri).toHaveBeenCalledTimes(1);
  });

  it('is saved again after a save that failed', async () => {
    const voiceAndWatch = createPhoneVoiceAndWatch();
    mockSaveForSiri.mockRejectedValueOnce(new Error('The device is locked'));

    await expect(voiceAndWatch.publish([])).rejects.toThrow('The device is locked');
    await voiceAndWatch.publish([]);

    expect(mockSaveForSiri).toHaveBeenCalledTimes(2);
  });

  it('is sent again when the watch app is installed', async () => {
    await createPhoneVoiceAndWatch().publish(SUMMARY);
    const listeners = Object.fromEntries(jest.mocked(watchEvents.addListener).mock.calls);

    listeners.installed(true);

    expect(updateApplicationContext).toHaveBeenNthCalledWith(2, { summary: JSON_TEXT });
  });

  it('touches neither Siri nor the watch on Android', async () => {
    const platform = jest.replaceProperty(Platform, 'OS', 'android');

    await createPhoneVoiceAndWatch().publish(SUMMARY);
    platform.restore();

    expect(watchEvents.addListener).not.toHaveBeenCalled();
    expect(updateApplicationContext).not.toHaveBeenCalled();
    expect(mockSaveForSiri).not.toHaveBeenCalled();
  });
});

describe('a quick action', () => {
  function choose(id: string) {
    jest.mocked(QuickActions.addListener).mock.lastCall[0]({ id, title: '' });
  }

  it('that started the app is told once', () => {
    const voiceAndWatch = createPhoneVoiceAndWatch();
    const listener = jest.fn();

    const stop = voiceAndWatch.onQuickAction(listener);
    stop();
    voiceAndWatch.onQuickAction(listener);

    expect(listener.mock.calls).toEqual([['scan']]);
  });

  it('chosen at the lock screen takes the place of an earlier one', () => {
    const voiceAndWatch = createPhoneVoiceAndWatch();
    const listener = jest.fn();

    choose('next');
    voiceAndWatch.onQuickAction(listener);

    expect(listener.mock.calls).toEqual([['next']]);
  });

  it('chosen while the app runs is told at once', () => {
    const listener = jest.fn();
    createPhoneVoiceAndWatch().onQuickAction(listener);

    choose('next');

    expect(listener).toHaveBeenLastCalledWith('next');
  });
});
