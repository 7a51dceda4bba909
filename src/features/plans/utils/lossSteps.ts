import type { DocumentType } from '@/features/documents/headless';

const POLICE = 'Report it to the police, and keep the report';

/** No more steps than a Free plan holds. */
export const LOSS_STEPS: Record<DocumentType, string[]> = {
  passport: [
    POLICE,
    'Have it cancelled by the passport office or a consulate',
    'If you’re abroad, ask the consulate for an emergency passport',
    'Apply for a new passport',
    'Replace its visas, and update your bookings',
  ],
  visa: [POLICE, 'Tell the consulate that issued it', 'Apply for a new visa'],
  id_card: [POLICE, 'Have it blocked by its issuer', 'Apply for a new card'],
  driver_licence: [POLICE, 'Ask whether you may drive meanwhile', 'Apply for a new licence'],
  residence_permit: [
    POLICE,
    'Tell the immigration office',
    'If you’re abroad, ask the consulate how to get back in',
    'Apply for a new permit',
  ],
  other: ['Tell its issuer', 'If it was stolen, report it to the police', 'Apply for a new one'],
};
