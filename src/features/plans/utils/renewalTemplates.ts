import type { DocumentType } from '@/features/documents/pure';

interface RenewalTemplate {
  /** How long before the old document expires the new one should be in hand. */
  monthsEarly: number;
  /** No more than a Free plan holds. */
  steps: string[];
}

export const RENEWAL_TEMPLATES: Record<DocumentType, RenewalTemplate> = {
  passport: {
    // Many countries turn away a passport with under six months left.
    monthsEarly: 6,
    steps: [
      'Check the fee and the waiting time',
      'Get new passport photos',
      'Fill in the application',
      'Hand it in and pay',
      'Collect the new passport',
    ],
  },
  visa: {
    monthsEarly: 1,
    steps: [
      'Check the requirements',
      'Gather the supporting papers',
      'Fill in the application and pay',
      'Go to the appointment',
      'Check the new visa’s dates',
    ],
  },
  id_card: {
    monthsEarly: 1,
    steps: ['Book an appointment', 'Get a new photo', 'Apply and pay', 'Collect the new card'],
  },
  driver_licence: {
    monthsEarly: 1,
    steps: [
      'Check if an eye or medical test is due',
      'Get a new photo',
      'Apply and pay',
      'Collect the new licence',
    ],
  },
  residence_permit: {
    monthsEarly: 2,
    steps: [
      'Check when applications open',
      'Gather proof of address and income',
      'Apply and keep the receipt',
      'Give fingerprints and a photo',
      'Collect the new permit',
    ],
  },
  other: {
    monthsEarly: 1,
    steps: ['Check the requirements', 'Apply and pay', 'Collect the new document'],
  },
};
