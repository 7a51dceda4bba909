import { type Href, router } from 'expo-router';
import type { ReactNode } from 'react';

import { Row, Section, Sheet } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

const SOURCES = [
  { ...strings.sources.scan, icon: icons.scan, route: '/scan' },
  { ...strings.sources.photo, icon: icons.photo, route: '/import-photo' },
  { ...strings.sources.pdf, icon: icons.page, route: '/import-pdf' },
  { ...strings.sources.smartFill, icon: icons.sparkle, route: '/smart-fill' },
  { ...strings.sources.manual, icon: icons.edit, route: '/review' },
  { ...strings.sources.csv, icon: icons.table, route: '/import-csv' },
] as const;

export function AddSourceSheet({ onClose }: { onClose(): void }): ReactNode {
  function open(route: Href): void {
    onClose();
    router.push(route);
  }

  return (
    <Sheet title={strings.addDocument} onClose={onClose}>
      <Section>
        {SOURCES.map(({ route, ...row }) => (
          <Row key={route} {...row} onPress={() => open(route)} />
        ))}
      </Section>
    </Sheet>
  );
}
