import type { ReactNode } from 'react';

export * from './screens/ImportPhotoScreen';
export * from './screens/ScanScreen';

export function SmartFillSettingsRow(): ReactNode {
  return null;
}
