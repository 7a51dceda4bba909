import { setStringAsync } from 'expo-clipboard';
import { impactAsync } from 'expo-haptics';
import { shareAsync } from 'expo-sharing';
import { Share } from 'react-native';

import { phoneSystem } from './system';

jest.mock('expo-clipboard', () => ({ setStringAsync: jest.fn() }));
jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));
jest.mock('expo-haptics', () => ({
  impactAsync: jest.fn(async () => undefined),
  ImpactFeedbackStyle: { Medium: 'medium' },
}));

it('copies text as it is', async () => {
  await phoneSystem.copyText('L898902C3');

  expect(setStringAsync).toHaveBeenCalledWith('L898902C3');
});

it('shares a link as a message, since Android drops a url', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: Share.dismissedAction });

  await phoneSystem.shareText('https://example.com/s/1');

  expect(share).toHaveBeenCalledWith({ message: 'https://example.com/s/1' });
});

it('shares a file with its type', async () => {
  await phoneSystem.shareFile('file:///Family.csv', 'text/csv');

  expect(shareAsync).toHaveBeenCalledWith('file:///Family.csv', { mimeType: 'text/csv' });
});

it('taps with medium force', () => {
  phoneSystem.hapticTap();

  expect(impactAsync).toHaveBeenCalledWith('medium');
});
