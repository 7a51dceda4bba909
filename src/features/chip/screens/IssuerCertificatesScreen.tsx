import { type ReactNode, useState } from 'react';

import { useAction } from '@/lib/queries';
import { Button, EmptyState, Loaded, Row, Screen, Seal, Section } from '@/shared/components';
import { icons } from '@/shared/icons';

import { PublishersSection } from '../components/PublishersSection';
import { SourceSheet } from '../components/SourceSheet';
import { TrustSheet } from '../components/TrustSheet';
import { useIssuerSources } from '../hooks/useIssuerSources';
import { type IssuerSource, pickIssuerFile } from '../services/issuerSources';
import { certificateStrings as words } from '../strings/certificates';
import { sourceSize, sourceTitle } from '../utils/describeSource';

function NoSources(): ReactNode {
  return (
    <EmptyState
      art={<Seal {...words.seal} tone="verified" size={132} icon={icons.globe} />}
      title={words.emptyTitle}
      message={words.emptyMessage}
    />
  );
}

function SourceRows({ sources }: { sources: IssuerSource[] }): ReactNode {
  const [openId, setOpenId] = useState<string | null>(null);
  const openSource = sources.find(({ id }) => id === openId);

  return (
    <Section label={words.sources}>
      {sources.map((source) => (
        <Row
          key={source.id}
          icon={source.kind === 'certificate' ? icons.key : icons.globe}
          title={sourceTitle(source)}
          subtitle={sourceSize(source)}
          onPress={() => setOpenId(source.id)}
        />
      ))}
      {openSource && <SourceSheet source={openSource} onClose={() => setOpenId(null)} />}
    </Section>
  );
}

export function IssuerCertificatesScreen(): ReactNode {
  const sources = useIssuerSources();
  const pick = useAction(pickIssuerFile);

  return (
    <Screen
      title={words.title}
      footer={
        <Button
          label={words.pick}
          variant={sources.data?.length ? 'outline' : 'primary'}
          isBusy={pick.isPending}
          onPress={pick.mutate}
        />
      }
    >
      <Loaded query={sources}>
        {(list) => (list.length > 0 ? <SourceRows sources={list} /> : <NoSources />)}
      </Loaded>
      <PublishersSection />
      {pick.data && <TrustSheet file={pick.data} onClose={pick.reset} />}
    </Screen>
  );
}
