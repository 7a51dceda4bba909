import type { ReactNode } from 'react';

import { type StoredQuery, usePhoneChange, useStored } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { SwitchRow } from '@/shared/components';

import { setSummaryOn, checkSummaryOn } from '../services/summary';
import { strings } from '../strings';

const WATCH_ICON =
  'M9.5 6h5a3 3 0 0 1 3 3v6a3 3 0 0 1-3 3h-5a3 3 0 0 1-3-3V9a3 3 0 0 1 3-3zM9 6l.6-3.5h4.8L15 6M9 18l.6 3.5h4.8L15 18M12 9.3V12l1.8 1.2';

const isOnQuery: StoredQuery<boolean> = { key: ['voiceAndWatch'], load: checkSummaryOn };

export function VoiceAndWatchSettingsRow(): ReactNode {
  const { voiceAndWatch } = useServices();
  const { data: isOn = false } = useStored(isOnQuery);
  const save = usePhoneChange(setSummaryOn);
  if (!voiceAndWatch.needsSummary) return null;

  return (
    <SwitchRow
      icon={WATCH_ICON}
      title={strings.switchTitle}
      subtitle={strings.switchNote}
      value={save.isPending ? save.variables : isOn}
      onChange={save.mutate}
    />
  );
}
