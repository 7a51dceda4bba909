import type { ReactNode } from 'react';

import { useAction } from '@/lib/queries';
import { Row, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { certificateStrings as words } from '../strings/certificates';

const PUBLISHERS = [
  { ...words.publishers.germany, page: 'https://www.bsi.bund.de/csca' },
  { ...words.publishers.italy, page: 'https://csca-ita.interno.gov.it' },
];

export function PublishersSection(): ReactNode {
  const open = useAction(({ system }, page: string) => system.openUrl(page));

  return (
    <Section label={words.whereToGet} note={words.otherSources}>
      {PUBLISHERS.map(({ title, subtitle, page }) => (
        <Row
          key={page}
          role="link"
          icon={icons.download}
          title={title}
          subtitle={subtitle}
          onPress={() => open.mutate(page)}
        />
      ))}
    </Section>
  );
}
