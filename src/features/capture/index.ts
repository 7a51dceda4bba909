import type { ReactNode } from 'react';

export function SmartFillSettingsRow(): ReactNode {
  return null;
}
