import type { Disclosure, PaperName, Requirement, VoidReason } from './types';

const papers: Record<PaperName, string> = { ivory: 'Ivory', sage: 'Sage', midnight: 'Midnight' };

const voidReasons: Record<VoidReason, string> = {
  lost: 'The passport is marked as lost or stolen.',
  replaced: 'The passport has been replaced.',
  expired: 'The passport has expired.',
  reset: 'The passport’s number or dates were edited, which reset its verification.',
  notProved:
    'In the read that it was made from, the chip didn’t prove itself. It takes a new read.',
  hashDiffers: 'The card no longer matches the chip data that it was made from.',
  issuerLost: 'Its issuer’s certificate was removed from Stampfold.',
};

const requirements: Record<Requirement, { title: string; missing: string }> = {
  inUse: { title: 'A passport in use', missing: 'This passport is lost or replaced.' },
  unexpired: { title: 'A passport in date', missing: 'This passport has expired.' },
  pro: { title: 'Stampfold Pro', missing: 'Verified cards are part of Pro.' },
  verified: { title: 'A verified chip', missing: 'This passport’s chip has to be read first.' },
};

const disclosures: Record<keyof Disclosure, string> = {
  photo: 'Photo',
  birthDate: 'Birth date',
  fullNumber: 'Full number',
};

export const strings = {
  title: 'Verified card',
  rowNote: 'Made from the passport’s chip',
  issuedAt: (time: string): string => `Issued ${time}`,
  void: 'Void',
  passportsOnlyTitle: 'Only for passports',
  passportsOnly: 'A verified card is made from a passport’s chip.',

  introTitle: 'A card made from the chip',
  introMessage: 'Its portrait, details and checks, on a pattern drawn from its data.',
  needs: 'What it takes',
  requirements,
  needsNfc: 'Reading the chip takes a phone with NFC.',
  seePro: 'See Pro',
  readChip: 'Read the chip',
  issue: 'Create card',
  issueAgain: 'Issue again',
  issuedAgain: 'Card issued again',
  keptReadDamaged: 'The saved chip data can’t be opened. Read the chip again.',

  voidTitle: 'This card is void',
  voidReasons,
  gains: {
    issuer: {
      message: 'You’ve imported certificates since. Issue the card again to check its issuer.',
      action: 'Check the issuer',
    },
    originalChip: {
      message: 'The chip has since proved that it’s the original. Issue the card again to say so.',
      action: 'Update the card',
    },
  },
  copyCheckNotTried: 'Read the chip again, and Stampfold will check that it’s the original.',
  paper: 'Paper',
  papers,
  showNumber: 'Show the full number',
  fullScreen: 'Show full screen',
  close: 'Close',
  card: 'Card',
  fingerprint: (digits: string): string => `Fingerprint ${digits}`,
  fingerprintNote: 'Checked each time the card opens. It also draws the pattern.',
  delete: 'Delete card',
  deleteTitle: (name: string): string => `Delete ${name}’s card?`,
  deleteMessage: 'The passport and its chip verification stay as they are.',
  deleted: 'Card deleted',

  export: 'Export as image',
  exportTitle: 'Export card',
  exportShows: 'Show on the image',
  exportNote: 'An image can’t be taken back, and doesn’t turn void when the card does.',
  disclosures,
  share: 'Share image',
  fileName: 'Verified card.png',
  nothingToExportTitle: 'Nothing to export',
  nothingToExport: 'This passport has no valid card.',

  face: {
    brand: 'Stampfold',
    portrait: 'Portrait from the chip',
    number: 'Number',
    born: 'Born',
    expires: 'Expires',
    nationality: (country: string): string => `Nationality: ${country}`,
    verified: 'Chip verified',
    verifiedAt: (time: string): string => `Chip verified ${time}`,
    disclaimer: 'Not a travel document',
  },
};
