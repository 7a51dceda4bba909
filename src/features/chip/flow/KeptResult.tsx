import type { ReactNode } from 'react';

import type { TravelDocument } from '@/features/documents';
import { useStored } from '@/lib/queries';
import { Button, Loaded, Notice, Screen } from '@/shared/components';

import { ChecksSection } from '../components/ChecksSection';
import { DifferencesNotice } from '../components/DifferencesNotice';
import { useNfcAvailability } from '../hooks/useNfcAvailability';
import { checkKeptRead } from '../services/keptReads';
import { strings } from '../strings';
import { ResultHero } from './ResultHero';

interface KeptResultProps {
  document: TravelDocument;
  onReadAgain(): void;
}

export function KeptResult({ document, onReadAgain }: KeptResultProps): ReactNode {
  const hasNfc = useNfcAvailability().data !== 'missing';
  const kept = useStored({
    key: ['checkedRead', document.id],
    load: (services) => checkKeptRead(services, document.id),
  });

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
              <ResultHero facts={facts} keptPhotoPath={document.chipPhotoPath} isNew={false} />
              <DifferencesNotice document={document} holder={facts.holder} />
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
