import { countOf, listOf } from '@/lib/text';

export const strings = {
  reviewTitle: 'Review',
  newTitle: 'New document',
  editTitle: 'Edit document',
  gone: 'This document is no longer in your wallet.',
  notFoundTitle: 'Document not found',
  readOnly: 'Without Pro, only your 10 oldest documents can be edited.',

  sections: {
    document: 'Document',
    holder: 'Holder',
    visa: 'Visa',
    extra: 'Extra details',
  },
  titleExample: 'Such as “Travel insurance”',
  visaCategoryHint: 'Such as C, D, B1/B2 or ESTA',
  daysAllowedHint: 'The “duration of stay”, if the visa gives one.',
  fromIssueDate: 'Its issue date',
  electronicNote: 'An ESTA, ETA, ETIAS or e-visa. It ends with its passport.',
  passport: 'Its passport',
  schengenNotes: {
    short: 'Its visits count towards 90 days in 180.',
    long: 'A national visa. Days in its own country aren’t counted.',
  },
  schengenSuggestion: 'This looks like a short-stay Schengen visa. Turn this on if it is.',
  noExpiryHint: 'Reminders need an expiry date.',

  person: 'Whose is it?',
  personHint: 'Pick someone to fill in their details.',
  someoneElse: 'Someone else',
  nearMiss: {
    title: (name: string): string => `Is this ${name}?`,
    birthDate: (here: string, stored: string): string =>
      `The date of birth here is ${here}. In your wallet it is ${stored}.`,
    givenNames: 'The surname and date of birth are the same, but the given names differ.',
    profile: (name: string): string => `Their other documents are in the profile “${name}”.`,
    yes: 'Same person',
    no: 'Another person',
  },
  moveTitle: (name: string, profile: string): string => `Move ${name} to the profile “${profile}”?`,
  moveMessage: (count: number): string =>
    `Their ${count} documents move together, with their visits and plans. If only this one is misfiled, say whose it is instead.`,
  moveConfirm: 'Move everything',

  marks: {
    failed: 'This doesn’t match the document’s check digit.',
    unsure: 'This was hard to read. Compare it with the document.',
    suggested: 'Taken from the printed page. Compare it with the document.',
  },
  wholeScanFailed: 'The scan failed one of its checks. Compare every detail with the document.',
  toCheck: (labels: string[]): string => `Check the ${listOf(labels)} before you save.`,
  confirm: 'It’s right',
  confirmAll: 'It’s all right',
  confirmField: (label: string): string => `${label} is right`,

  photo: (position: number): string => `Photo ${position}`,
  comparePhoto: (position: number): string => `Compare with photo ${position}`,
  compareFile: (name: string): string => `Compare with ${name}`,
  files: 'Files',
  addPhoto: 'Add a photo',
  removePhoto: (position: number): string => `Remove photo ${position}`,

  extraName: 'Name of detail',
  extraNameHint: 'Place of birth',
  extraValue: 'Value',
  addExtra: 'Add a detail',
  removeExtra: (position: number): string => `Remove detail ${position}`,
  extraNeedsName: 'Name this detail',
  extraNameTaken: 'Another detail has this name',

  duplicateTitle: 'Update existing?',
  duplicateMessage: (noun: string, holder: string): string =>
    `This ${noun} is already in your wallet, for ${holder}.`,
  tickUpdates: 'Only what is ticked will change.',
  noUpdates: 'There is nothing new to add to it.',
  change: (label: string, before: string, after: string): string =>
    before === '' ? `${label}: ${after}` : `${label}: ${after} (was ${before})`,
  updates: {
    passport: 'Link it to the passport chosen here',
    zone: 'Keep this scan’s machine-readable zone',
    files: (names: string[]): string => `Add ${names.join(', ')}`,
    photos: (count: number): string => `Add ${countOf(count, 'photo')}`,
    notLost: 'It is no longer lost or stolen',
    profile: (name: string, profile: string): string => `Move ${name} to the profile “${profile}”`,
  },
  duplicateConfirm: 'Update existing',
  cancel: 'Cancel',
  numberTaken: (holder: string): string => `A document of ${holder} already has this number`,
  resetTitle: 'Remove chip verification?',
  resetMessage: (holder: string): string =>
    `Changing the number, date of birth or expiry date removes the chip verification of ${holder}’s passport. You can read the chip again afterwards.`,
  notVisaTitle: 'No longer a visa?',
  notVisaMessage: (holder: string): string =>
    `${holder}’s visa loses its category, entries, days allowed and passport.`,
  saveAnyway: 'Save anyway',
};
