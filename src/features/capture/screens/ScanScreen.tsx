import type { ReactNode } from 'react';

import { goBack } from '@/shared/navigation';

import { CameraGate } from '../camera/CameraGate';
import { CaptureProgress } from '../components/CaptureProgress';
import { MrzCamera } from '../components/MrzCamera';
import { NeedsRoom } from '../components/NeedsRoom';
import { useMrzCapture } from '../hooks/useMrzCapture';
import { strings } from '../strings';

export function ScanScreen(): ReactNode {
  const { stage, fromCamera, fromLibrary, reset } = useMrzCapture();
  const exits = { onClose: goBack, onImport: fromLibrary };

  return (
    <NeedsRoom>
      {stage ? (
        <CaptureProgress
          title={strings.scanTitle}
          stage={stage}
          retryLabel={strings.tryAgain}
          onRetry={reset}
        />
      ) : (
        <CameraGate {...exits} title={strings.scanTitle}>
          {(onFail) => <MrzCamera {...exits} onShot={fromCamera} onFail={onFail} />}
        </CameraGate>
      )}
    </NeedsRoom>
  );
}
