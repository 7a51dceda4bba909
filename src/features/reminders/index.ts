import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';

export function DocumentRemindersSection(_: { document: TravelDocument }): ReactNode {
  return null;
}

export function WalletReminderNotices(_: { onOpen(documentId: string): void }): ReactNode {
  return null;
}

export function RemindersSettingsRow(): ReactNode {
  return null;
}

export function useReminderTaps(): void {}

export * from './pure';
export { remindersStep } from './services/remindersStep';
