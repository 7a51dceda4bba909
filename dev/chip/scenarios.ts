import { concatBytes } from '@noble/curves/utils.js';

import { JPEG_2000_PORTRAIT, JPEG_PORTRAIT } from './portrait/portraits';
import type { ChipBehaviour } from './types';

const PACE_ONLY: ChipBehaviour = {
  pace: [{ parameterId: 13, cipher: 'aes128' }],
  refusesBac: true,
};

const CHIP_AUTHENTICATION: ChipBehaviour = {
  ...PACE_ONLY,
  chipKey: null,
  keyAgreement: [{ cipher: 'aes128' }],
};

const PACE_CAM: ChipBehaviour = {
  pace: [{ parameterId: 13, cipher: 'aes128', mappingKeyIn: 'EF.CardSecurity' }],
  refusesBac: true,
  chipKey: null,
};

// Decoders ignore what follows the end of a JPEG.
const LARGE_PORTRAIT = concatBytes(JPEG_PORTRAIT, JPEG_PORTRAIT);

/** What the dev panel offers. The first is a typical new passport. */
export const CHIP_SCENARIOS = {
  pace: { label: 'Reads: PACE, AES-128', behaviour: PACE_ONLY },
  paceAes256: {
    label: 'Reads: PACE, AES-256',
    behaviour: { pace: [{ parameterId: 16, cipher: 'aes256' }], refusesBac: true },
  },
  paceDh: {
    label: 'Reads: PACE, Diffie-Hellman',
    behaviour: { pace: [{ parameterId: 2, cipher: 'tripleDes' }], refusesBac: true },
  },
  bac: { label: 'Reads: BAC only', behaviour: {} },
  chipAuthentication: { label: 'Reads: Chip Authentication', behaviour: CHIP_AUTHENTICATION },
  paceCam: { label: 'Reads: PACE-CAM', behaviour: PACE_CAM },
  shortReads: {
    label: 'Reads: refuses long reads',
    behaviour: { readLimit: { length: 128, status: 0x6700, bare: true } },
  },
  endOfFileWarning: { label: 'Reads: warns at end of file', behaviour: { warnsAtEndOfFile: true } },
  largePortrait: { label: 'Reads: portrait past 32 KB', behaviour: { portrait: LARGE_PORTRAIT } },
  linkDrop: { label: 'Reads: link drops once', behaviour: { ...PACE_ONLY, link: 'dropsOnce' } },
  needsParameterId: {
    label: 'Reads: wants its PACE parameters named',
    behaviour: { ...PACE_ONLY, needsParameterId: true },
  },
  leadingZero: {
    label: 'Reads: secret with a leading zero',
    behaviour: { ...PACE_ONLY, secretStartsWithZero: true },
  },
  indefiniteLengths: { label: 'Reads: indefinite lengths', behaviour: { indefiniteLengths: true } },
  jpeg2000: {
    label: 'Reads: JPEG 2000 portrait',
    behaviour: { portrait: JPEG_2000_PORTRAIT, portraitWrapper: '39794' },
  },
  brokenPortrait: {
    label: 'Reads: unreadable portrait',
    behaviour: { portrait: JPEG_2000_PORTRAIT.subarray(0, 150) },
  },
  noChipKey: { label: 'Reads: no original-chip check', behaviour: { chipKey: null } },
  otherNames: {
    label: 'Reads: other given names',
    behaviour: { details: { givenNames: 'ROBIN' } },
  },
  otherNumber: { label: 'Another passport’s data', behaviour: { details: { number: 'X0000001' } } },
  noDetails: { label: 'Unreadable data', behaviour: { missingGroups: [1] } },
  copiedChip: { label: 'Copy: signs with its own key', behaviour: { copied: true } },
  copyWithoutKey: { label: 'Copy: leaves out DG15', behaviour: { missingGroups: [15] } },
  copyThatRefuses: { label: 'Copy: refuses the challenge', behaviour: { refusesCopyCheck: true } },
  copyOfChipAuthentication: {
    label: 'Copy: fails Chip Authentication',
    behaviour: { ...CHIP_AUTHENTICATION, copied: true },
  },
  copyOfPaceCam: { label: 'Copy: fails PACE-CAM', behaviour: { ...PACE_CAM, copied: true } },
  alteredData: { label: 'Altered data', behaviour: { alteredGroup: 1 } },
  noChip: { label: 'Chip not found', behaviour: { link: 'absent' } },
  wrongKey: { label: 'Access denied', behaviour: { wrongKey: true } },
  linkLost: { label: 'Connection lost', behaviour: { link: 'dropsForGood' } },
} satisfies Record<string, { label: string; behaviour: ChipBehaviour }>;
