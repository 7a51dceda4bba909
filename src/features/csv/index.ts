import type { ReactNode } from 'react';

export function CsvSettingsRows(): ReactNode {
  return null;
}
