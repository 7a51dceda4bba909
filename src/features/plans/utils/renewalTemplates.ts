import type { DocumentType } from '@/features/documents/headless';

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
      'Check the waiting time',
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
      'Gather the papers',
      'Apply and pay',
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
      'See if an eye test is due',
      'Get a new photo',
      'Apply and pay',
      'Collect the new licence',
    ],
  },
  residence_permit: {
    monthsEarly: 2,
    steps: [
      'Check when to apply',
      'Gather the papers',
      'Apply and keep the receipt',
      'Give fingerprints',
      'Collect the new permit',
    ],
  },
  other: {
    monthsEarly: 1,
    steps: ['Check the requirements', 'Apply and pay', 'Collect the new document'],
  },
};
