import { type ReactNode, useState } from 'react';

import { RouteDocument, type TravelDocument } from '@/features/documents';
import { NotFound } from '@/shared/components';

import { DetailsStep } from '../flow/DetailsStep';
import { FailedResult } from '../flow/FailedResult';
import { GuideStep } from '../flow/GuideStep';
import { KeptResult } from '../flow/KeptResult';
import { NeedsNfc } from '../flow/NeedsNfc';
import { ReadingStep } from '../flow/ReadingStep';
import { VerifiedResult } from '../flow/VerifiedResult';
import { useChipReading } from '../hooks/useChipReading';
import { useNfcAvailability } from '../hooks/useNfcAvailability';
import { useVerification } from '../hooks/useVerification';
import { strings } from '../strings';
import { chipAccessOf } from '../utils/chipAccess';

type Step = 'opening' | 'details' | 'guide';

function ChipFlow({ document }: { document: TravelDocument }): ReactNode {
  const [step, setStep] = useState<Step>('opening');
  const isVerified = useVerification(document).verifiedAt !== null;
  const nfc = useNfcAvailability();
  const { progress, outcome, start, cancel, forgetOutcome } = useChipReading();

  function goTo(next: Step): void {
    forgetOutcome();
    setStep(next);
  }

  if (progress) return <ReadingStep progress={progress} onCancel={cancel} />;
  if (outcome?.status === 'verified') {
    return <VerifiedResult document={document} read={outcome.read} />;
  }
  if (step === 'opening' && isVerified) {
    return <KeptResult document={document} onReadAgain={() => goTo('details')} />;
  }
  if (nfc.data !== 'ready') return <NeedsNfc nfc={nfc} />;
  if (step !== 'guide' || !chipAccessOf(document)) {
    return <DetailsStep document={document} onContinue={() => goTo('guide')} />;
  }
  if (outcome?.status === 'failed') {
    return (
      <FailedResult
        document={document}
        failure={outcome.failure}
        onRetry={() => start(document)}
        onReturnTo={goTo}
      />
    );
  }
  return <GuideStep onBack={() => goTo('details')} onStart={() => start(document)} />;
}

export function ChipScreen(): ReactNode {
  return (
    <RouteDocument>
      {(document) =>
        document.type === 'passport' ? (
          <ChipFlow document={document} />
        ) : (
          <NotFound title={strings.passportsOnlyTitle} message={strings.passportsOnly} />
        )
      }
    </RouteDocument>
  );
}
