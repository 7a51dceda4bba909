import type { UseQueryResult } from '@tanstack/react-query';

import { useStored } from '@/lib/queries';
import type { NfcAvailability } from '@/lib/services/chipTransport';

/** Asked again on each return to the app, and so after a visit to the system's NFC switch. */
export function useNfcAvailability(): UseQueryResult<NfcAvailability> {
  return useStored({
    key: ['nfcAvailability'],
    load: ({ chipTransport }) => chipTransport.availability(),
  });
}
