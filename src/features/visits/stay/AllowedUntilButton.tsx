import { type ReactNode, useState } from 'react';

import type { IsoDate } from '@/lib/dates';
import { useWrite } from '@/lib/queries';
import { useServices } from '@/lib/ServicesContext';
import { TextButton } from '@/shared/components';
import { useToday } from '@/shared/hooks';
import { icons } from '@/shared/icons';
import { LATEST_DATE } from '@/shared/schemas';

import { saveVisits } from '../services/visitStorage';
import { stayStrings, strings } from '../strings';
import type { Visit } from '../types';
import { useWhoFor } from './useWhoFor';

export function AllowedUntilButton({ visit }: { visit: Visit }): ReactNode {
  const { DatePicker } = useServices();
  const today = useToday();
  const [isPicking, setIsPicking] = useState(false);
  const whoFor = useWhoFor(visit, strings.together.allowedUntil);
  const save = useWrite(saveVisits);

  async function pick(allowedUntil: IsoDate): Promise<void> {
    setIsPicking(false);
    const visits = await whoFor.ask();
    save.mutate(visits.map((each) => ({ ...each, allowedUntil })));
  }

  return (
    <>
      <TextButton
        icon={icons.calendar}
        label={stayStrings.addAllowedUntil}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <DatePicker
          title={strings.allowedUntil}
          initialDate={today}
          minDate={visit.entryDate}
          maxDate={LATEST_DATE}
          onPick={pick}
          onCancel={() => setIsPicking(false)}
        />
      )}
      {whoFor.sheet}
    </>
  );
}
