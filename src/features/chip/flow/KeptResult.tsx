import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useStored } from '@/lib/queries';
import { Button, Loaded, Notice, Screen, SealedImage } from '@/shared/components';

import { ChecksSection } from '../components/ChecksSection';
import { useNfcAvailability } from '../hooks/useNfcAvailability';
import { checkKeptRead } from '../services/keptReads';
import { strings } from '../strings';
import { PHOTO_SIZE, ResultHero } from './ResultHero';

interface KeptResultProps {
  document: TravelDocument;
  onReadAgain(): void;
}

export function KeptResult({ document, onReadAgain }: KeptResultProps): ReactNode {
  const hasNfc = useNfcAvailability().data !== 'missing';
  const kept = useStored({
    key: ['keptRead', document.id, document.nfcVerifiedAt],
    load: (services) => checkKeptRead(services, document),
  });
  const photo = document.chipPhotoPath && (
    <SealedImage name={document.chipPhotoPath} label={strings.chipPhoto} style={PHOTO_SIZE} />
  );

  return (
    <Screen
      title={strings.title}
      footer={
        hasNfc && <Button label={strings.readAgain} variant="outline" onPress={onReadAgain} />
      }
    >
      <Loaded query={kept}>
        {(facts) =>
          facts ? (
            <>
              <ResultHero facts={facts} photo={photo} isNew={false} />
              <ChecksSection facts={facts} />
            </>
          ) : (
            <Notice tone="expiring" message={strings.keptReadDamaged} />
          )
        }
      </Loaded>
    </Screen>
  );
}
