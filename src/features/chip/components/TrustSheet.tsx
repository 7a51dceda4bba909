import type { ReactNode } from 'react';

import { formatDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { Button, Notice, Sheet, showToast } from '@/shared/components';

import { SourceFacts } from './SourceFacts';
import { useIssuerSources } from '../hooks/useIssuerSources';
import {
  findEarlierEdition,
  importIssuerFile,
  type PickedIssuerFile,
  summariseFile,
} from '../services/issuerSources';
import { certificateStrings as words } from '../strings/certificates';

interface TrustSheetProps {
  file: PickedIssuerFile;
  onClose(): void;
}

/** Shows who is behind a picked file, before anything in it is trusted. */
export function TrustSheet({ file, onClose }: TrustSheetProps): ReactNode {
  const summary = summariseFile(file);
  const earlier = findEarlierEdition(useIssuerSources().data ?? [], summary);
  const trust = useWrite(importIssuerFile, {
    onSuccess() {
      onClose();
      showToast(words.imported);
    },
  });

  return (
    <Sheet title={words.askTitles[file.kind]} onClose={onClose}>
      <SourceFacts source={summary} />
      {file.skippedCount > 0 && (
        <Notice tone="expiring" message={words.skipped(file.skippedCount)} />
      )}
      {earlier && !trust.isPending && (
        <Notice message={words.replaces(earlier.signedOn && formatDate(earlier.signedOn))} />
      )}
      <Button label={words.trust} isBusy={trust.isPending} onPress={() => trust.mutate(file)} />
    </Sheet>
  );
}
