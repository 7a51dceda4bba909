import type { DocumentField } from '@/features/documents/headless';
import { listOf } from '@/lib/text';

const DIFFERENCES: Partial<Record<DocumentField, string>> = {
  surname: 'names',
  givenNames: 'names',
  birthDate: 'dates of birth',
  number: 'numbers',
};

function differences(fields: DocumentField[]): string {
  return listOf([...new Set(fields.flatMap((field) => DIFFERENCES[field] ?? []))]);
}

export const strings = {
  holdStill: 'Hold still',
  readingPhoto: 'Reading the photo…',
  title: 'Smart fill',
  takeFront: 'Photograph the front',
  fill: 'Fill in the details',
  skip: 'Skip the back',
  front: {
    label: 'Front',
    hint: 'Front of the card',
    advice: 'Lay it flat, clear of glare',
    add: 'Add the front',
    pick: 'Choose the front from photos',
    photo: 'Photo of the front',
    remove: 'Remove the front',
  },
  back: {
    label: 'Back (optional)',
    hint: 'Now turn it over',
    advice: 'The back often holds the surest details',
    add: 'Add the back',
    pick: 'Choose the back from photos',
    photo: 'Photo of the back',
    remove: 'Remove the back',
  },
  barcodeRead: { hint: 'Barcode read', advice: 'Now take the photo' },
  nothingRead: 'No details could be read. The photos are kept, so you can type them in.',
  nothingInPages: 'No details could be read from these pages. You can type them in.',
  blankPhoto: 'No text was found in this photo. A closer, sharper one may help.',
  sidesDiffer: (fields: DocumentField[]) =>
    `The front and back show different ${differences(fields)}. Check that both photos are of the same card.`,
  pagesDiffer: (fields: DocumentField[]) =>
    `The pages show different ${differences(fields)}. Check that these details are all one person’s.`,
  barcodeMissed:
    'These details come from the print, so check them. The barcode on the back is surer, and the camera reads it best.',
  fellBack: 'The private cloud wasn’t available, so this card was read on your phone.',

  mode: {
    device: {
      name: 'This phone only',
      option: { title: 'This phone only', subtitle: 'No photo is sent. It works offline too.' },
      notice: 'Photos stay on this phone.',
    },
    cloud: {
      name: 'Private cloud',
      option: {
        title: 'Allow private cloud',
        subtitle:
          'Sends the card’s photos to Stampfold’s server, which reads them and keeps nothing. Scan MRZ and Import photo never send a photo.',
      },
      notice: 'The photos are sent to Stampfold’s server, which reads them and keeps nothing.',
    },
    noServer: 'This version of Stampfold has no private cloud.',
  },
};
