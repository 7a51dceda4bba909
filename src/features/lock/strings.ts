import type { BiometricKind } from '@/lib/services/biometrics';
import { countOf } from '@/lib/text';

const BIOMETRIC_NAMES: Record<BiometricKind, string> = {
  faceId: 'Face ID',
  touchId: 'Touch ID',
  fingerprint: 'fingerprint',
  other: 'fingerprint or face',
};

export const strings = {
  title: 'App lock',
  on: 'On',
  off: 'Off',
  sealTop: 'Stampfold',
  sealBottom: 'Private',
  offTitle: 'Keep your wallet to yourself',
  offMessage: 'Ask for a PIN when Stampfold opens, and after a minute away.',
  onTitle: 'App lock is on',
  onMessage: 'Stampfold locks after a minute away, and stays hidden in the app switcher.',
  noScreenshots: 'Screenshots are blocked while the lock is on.',
  turnOn: 'Turn on app lock',
  turnOff: 'Turn off app lock',
  turnedOff: 'App lock turned off',
  alreadyOn: 'The app lock is already on.',
  changePin: 'Change PIN',
  pinChanged: 'PIN changed',

  choosePin: 'Choose a PIN',
  chooseNewPin: 'Choose a new PIN',
  chooseHint: 'Use 4 to 6 digits. It can’t be recovered if you forget it.',
  badPin: 'A PIN has 4 to 6 digits.',
  repeatPin: 'Enter it again',
  mismatch: 'Those didn’t match. Start again.',
  next: 'Next',
  enterPin: 'Enter your PIN',
  enterCurrentPin: 'Enter your current PIN',
  deleteDigit: 'Delete last digit',
  digitsEntered: (count: number): string => `${countOf(count, 'digit')} entered`,
  wrongPin: 'That isn’t your PIN.',
  triesLeft: (count: number): string =>
    `Wrong PIN. ${countOf(count, 'try', 'tries')} before a short wait.`,
  waitTitle: 'Too many wrong PINs',
  wait: (seconds: number): string => `Try again in ${countOf(seconds, 'second')}.`,

  forgot: 'Forgot your PIN?',
  forgotTitle: 'A PIN can’t be recovered',
  forgotMessage:
    'Reinstalling Stampfold removes the lock and erases the wallet on this phone. You can then restore a backup, if you made one.',
  backToPin: 'Back to the keypad',

  unlockWith: (kind: BiometricKind): string => `Unlock with ${BIOMETRIC_NAMES[kind]}`,
  offerMessage: 'It works for anyone who is enrolled on this phone. Your PIN works too.',
  accept: 'Turn on',
  decline: 'Not now',
  unlockPrompt: { reason: 'Unlock your wallet', cancelLabel: 'Use PIN' },
  allowPrompt: { reason: 'Confirm that it’s you', cancelLabel: 'Cancel' },
};
