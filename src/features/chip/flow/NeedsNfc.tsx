import type { UseQueryResult } from '@tanstack/react-query';
import type { ReactNode } from 'react';

import type { NfcAvailability } from '@/lib/services/chipTransport';
import { useServices } from '@/lib/ServicesContext';
import { Button, EmptyState, Loaded, Screen, Seal, showError } from '@/shared/components';
import { icons } from '@/shared/icons';

import { strings } from '../strings';

export function NeedsNfc({ nfc }: { nfc: UseQueryResult<NfcAvailability> }): ReactNode {
  const { chipTransport } = useServices();
  const { seal } = strings;
  const art = (
    <Seal tone="textQuiet" size={132} top={seal.chip} bottom={seal.nfc} icon={icons.chip} />
  );

  function openSettings(): void {
    chipTransport.openSettings().catch(showError);
  }

  return (
    <Screen
      title={strings.title}
      footer={
        nfc.data === 'off' && <Button label={strings.openNfcSettings} onPress={openSettings} />
      }
    >
      <Loaded query={nfc}>
        {(state) => state !== 'ready' && <EmptyState art={art} {...strings.nfc[state]} />}
      </Loaded>
    </Screen>
  );
}
