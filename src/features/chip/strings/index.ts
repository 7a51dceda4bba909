import type { ChipStage } from '../reader/types';
import type { OriginalChip, ReadFailure } from '../types';

const stages: Record<ChipStage, string> = {
  searching: 'Looking for the chip',
  unlocking: 'Opening the chip',
  details: 'Reading the details',
  portrait: 'Reading the photo',
  checking: 'Checking the chip',
  reconnecting: 'Put the phone back on the passport',
  done: 'Chip read',
};

const failures: Record<ReadFailure, { title: string; message: string }> = {
  notFound: {
    title: 'Chip not found',
    message: 'Take off any case. Try the photo page, then inside the front and back covers.',
  },
  accessDenied: {
    title: 'Access denied – check number/dates',
    message: 'The chip opens only with the number and dates exactly as they are printed.',
  },
  connectionLost: {
    title: 'Connection lost – hold still',
    message: 'Lay the passport on a table and rest the phone on it until the read ends.',
  },
  malformed: {
    title: 'This chip can’t be read',
    message: 'Stampfold doesn’t understand its data. That says nothing against the passport.',
  },
  checksFailed: {
    title: 'The chip’s data didn’t pass its checks',
    message: 'This read verified nothing. If it happens again, the issuer can test the chip.',
  },
  notProved: {
    title: 'The chip didn’t prove itself',
    message:
      'This passport offers a check against copies, and the chip didn’t complete it. Try again, holding still.',
  },
  beyondPhone: {
    title: 'Copy check not possible on this phone',
    message:
      'Its NFC can’t carry the long messages that this passport’s check takes. That says nothing against the passport.',
  },
  unknownKey: {
    title: 'Copy check not possible yet',
    message:
      'This passport’s kind of key is new to Stampfold. That says nothing against the passport.',
  },
  otherPassport: {
    title: 'The chip doesn’t match this record',
    message: 'It holds another number or other dates, so this read verified nothing.',
  },
};

const COPY_CHECK_NOT_MADE = 'Copy check not made';

const originalChip: Record<OriginalChip, { title: string; note: string }> = {
  passed: { title: 'Original chip', note: 'It gave a proof that a copy can’t.' },
  notOffered: {
    title: 'Copy check not offered by this passport',
    note: 'Many genuine passports don’t offer it.',
  },
  notTried: { title: COPY_CHECK_NOT_MADE, note: 'Read the chip again to make it.' },
  notChecked: { title: COPY_CHECK_NOT_MADE, note: 'The chip gave no answer to check.' },
};

export const strings = {
  title: 'Passport chip',
  verify: 'Verify with NFC',
  verifyNote: 'Read the passport’s chip',
  verified: 'Chip verified',
  badge: 'Verified',
  needsNewRead: 'The last read didn’t prove the chip. Read it again.',
  chipPhoto: 'Photo from the chip',
  step: (step: number, count: number): string => `Step ${step} of ${count}`,
  seal: {
    chip: 'Passport chip',
    verified: 'Verified',
    notRead: 'Not read',
    notProved: 'Not proved',
    nfc: 'NFC',
  },

  passportsOnlyTitle: 'Only for passports',
  passportsOnly: 'Stampfold reads the chips of passports, and of no other documents.',
  nfc: {
    off: {
      title: 'NFC is switched off',
      message: 'Switch it on to read the chip, then come back.',
    },
    missing: {
      title: 'This device has no NFC',
      message: 'It takes a phone with NFC to read a chip.',
    },
  },
  openNfcSettings: 'Open NFC settings',

  detailsTitle: 'Check the details',
  detailsMessage: 'These three open the chip. They must match the passport’s photo page.',
  missingMessage: 'These three open the chip. Add what is missing from the passport’s photo page.',
  partialBirthDate: 'Partly unknown',
  editDetails: 'Edit details',
  continue: 'Continue',
  saveAndContinue: 'Save and continue',
  freeSavesNothing: 'On Free you’ll see the result and the chip’s photo, but they aren’t saved.',
  seePro: 'See Pro',

  guideTitle: 'Place your phone',
  placement: {
    top: 'Open the passport at the photo page, and rest the top edge of your iPhone on it.',
    middle: 'Open the passport at the photo page, and rest the middle of your phone’s back on it.',
  },
  start: 'Start reading',

  searchingTitle: 'Slide it slowly',
  readingTitle: 'Keep still',
  progress: 'Reading the chip',
  stages,
  sheet: {
    searching: 'Rest the top edge of your iPhone on the photo page, and slide it slowly.',
    reading: (stage: string, percent: number): string => `Keep still\n${stage}, ${percent}%`,
  },
  cancel: 'Cancel',

  failures,
  tryAgain: 'Try again',
  checkDetails: 'Check the details',
  showGuide: 'Show where to hold it',
  stillVerified: (time: string): string => `The verification of ${time} still stands.`,

  checks: 'Checks',
  intact: { title: 'Chip read, data unaltered', note: 'The data matches its digital signature.' },
  signedBy: (country: string): string => `Signed by ${country}`,
  issuerNotChecked: 'Issuer not checked',
  importCertificates: 'Import',
  issuerNotes: {
    signed: 'The signature traces to a certificate that you imported.',
    noCertificates: 'This needs the country’s certificates.',
    unknownSigner: 'Your certificates lack this signer. A newer list may have it.',
  },
  originalChip,
  noPhoto: 'The chip’s photo can’t be shown',
  earlierPhoto: 'This read gave no photo that can be shown, so the earlier one stays.',
  earlierRead: 'This chip differs from the one read before and gave no photo, so that read stays.',
  done: 'Done',
  toCard: 'Go to verified card',
  readAgain: 'Read again',
  notKeptTitle: 'Not saved',
  notKeptOnFree: 'Pro keeps the verified state, its time and the chip’s photo.',
  notKept: 'This read is gone once you leave, unless you keep it.',
  keep: 'Keep this read',
  recordChanged: 'The passport’s details changed since this read. Read the chip again.',
  keptReadDamaged: 'The saved chip data can’t be opened. Read the chip again.',

  differencesTitle: 'The chip differs from your record',
  difference: (field: string, onChip: string, recorded: string): string =>
    recorded === '' ? `${field}: ${onChip}` : `${field}: ${onChip || 'none'}, not ${recorded}`,
  readThatDiffers: (time: string): string => `${time} · Your record differs`,
  takeDetails: 'Use the chip’s details',
  detailsTaken: 'Details updated from the chip',
};
