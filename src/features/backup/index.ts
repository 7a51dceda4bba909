import type { ReactNode } from 'react';

export function BackupSettingsRows(): ReactNode {
  return null;
}
