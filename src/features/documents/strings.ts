import { listOf } from '@/lib/text';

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
  visaCategoryHint: 'Such as C, D or B1/B2',
  schengenNote: 'Its visits count towards 90 days in 180.',
  schengenSuggestion: 'This looks like a short-stay Schengen visa. Turn this on if it is.',
  noExpiryHint: 'Reminders need an expiry date.',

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
    `This ${noun} is already in your wallet, for ${holder}. Updating it keeps its photos, visits and plans.`,
  change: (label: string, before: string, after: string): string =>
    before === '' ? `${label}: ${after}` : `${label}: ${after} (was ${before})`,
  duplicateConfirm: 'Update existing',
  numberTaken: (holder: string): string => `A document of ${holder} already has this number`,
  resetTitle: 'Remove chip verification?',
  resetMessage:
    'Changing the number, date of birth or expiry date removes the chip verification. You can read the chip again afterwards.',
  notVisaTitle: 'No longer a visa?',
  notVisaMessage:
    'Its category, entries and EES date are removed. Its visits are hidden and stop counting.',
  saveAnyway: 'Save anyway',
};
