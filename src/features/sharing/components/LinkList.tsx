import { type ReactNode, useState } from 'react';

import { Loaded, Section } from '@/shared/components';

import { LinkRow } from './LinkRow';
import { useLinks } from '../hooks/useLinks';
import { strings } from '../strings';
import type { ListedLink, ShareLink } from '../types';

interface LinkListProps {
  documentId: string;
  onOpen(link: ShareLink): void;
}

export function LinkList({ documentId, onOpen }: LinkListProps): ReactNode {
  const query = useLinks(documentId);
  // These keep their rows, or the next link's Revoke would move under the finger.
  const [idsRevokedHere, setIdsRevokedHere] = useState<string[]>([]);
  const isShown = ({ id, state }: ListedLink): boolean =>
    state !== 'ended' || idsRevokedHere.includes(id);

  return (
    <Loaded query={query}>
      {(links) =>
        links.some(isShown) && (
          <Section label={strings.links}>
            {links.filter(isShown).map((link) => (
              <LinkRow
                key={link.id}
                link={link}
                onOpen={() => onOpen(link)}
                onRevoke={() => setIdsRevokedHere((ids) => [...ids, link.id])}
              />
            ))}
          </Section>
        )
      }
    </Loaded>
  );
}
