import { icons } from '@/shared/icons';
import type { Tone } from '@/shared/theme';

import type { DocumentStatus, DocumentType, ReviewMark } from '../types';

export const TYPE_ICONS: Record<DocumentType, string> = {
  passport: icons.passport,
  visa: icons.visa,
  id_card: icons.idCard,
  driver_licence: icons.car,
  residence_permit: icons.house,
  other: icons.page,
};

export const STATUS_TONES: Record<DocumentStatus, Tone> = {
  valid: 'valid',
  expiring: 'expiring',
  expired: 'expired',
  no_expiry: 'textQuiet',
};

export const MARK_TONES: Record<ReviewMark, Tone> = {
  failed: 'expired',
  unsure: 'expiring',
  suggested: 'expiring',
};
