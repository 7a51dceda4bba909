import { type ReactNode, useEffect, useEffectEvent } from 'react';

import { AfterUnlock } from '@/features/lock';
import { goBack } from '@/shared/navigation';

import { CaptureProgress } from '../components/CaptureProgress';
import { NeedsRoom } from '../components/NeedsRoom';
import { useMrzCapture } from '../hooks/useMrzCapture';
import { strings } from '../strings';

function ImportPhoto(): ReactNode {
  const { stage, fromLibrary } = useMrzCapture();

  const openPicker = useEffectEvent(() => fromLibrary(goBack));
  useEffect(() => {
    openPicker();
  }, []);

  return (
    <CaptureProgress
      title={strings.importPhoto}
      stage={stage ?? { name: 'choosing' }}
      retryLabel={strings.chooseAnother}
      onRetry={fromLibrary}
    />
  );
}

export function ImportPhotoScreen(): ReactNode {
  return (
    <NeedsRoom>
      <AfterUnlock>
        <ImportPhoto />
      </AfterUnlock>
    </NeedsRoom>
  );
}
