import { useIsFetching } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';

import { ProfileSwitcher, useCurrentProfile } from '@/features/profiles';
import { TabScreen } from '@/shared/components';
import { useToday } from '@/shared/hooks';

import { LoadedLog } from '../components/LoadedLog';
import { NoVisas } from '../components/NoVisas';
import { VisaStrip } from '../components/VisaStrip';
import { VisaVisits } from '../components/VisaVisits';
import { visitsQuery } from '../hooks/useTravelLog';
import { chooseVisa, useChosenVisaId } from '../hooks/useVisaChoice';
import { strings } from '../strings';
import type { TravelLog } from '../types';
import { likeliestVisa } from '../utils/likeliestVisa';

function ProfileVisits({ profileId, log }: { profileId: string; log: TravelLog }): ReactNode {
  const today = useToday();
  const chosenId = useChosenVisaId(profileId);
  const visas = log.documents.filter(
    (document) => document.type === 'visa' && document.profileId === profileId,
  );
  const visa = visas.find(({ id }) => id === chosenId) ?? likeliestVisa(visas, log, today);

  // After a restore, the visas arrive a moment before their visits.
  const awaitsVisits = useIsFetching({ queryKey: visitsQuery.key }) > 0;

  // The first visa shown stays chosen, though an edit may make another the likelier one.
  useEffect(() => {
    if (visa && !chosenId && !awaitsVisits) chooseVisa(visa);
  }, [visa, chosenId, awaitsVisits]);

  if (!visa) return <NoVisas />;
  return (
    <>
      <VisaStrip visas={visas} shown={visa} />
      <VisaVisits key={visa.id} visa={visa} log={log} />
    </>
  );
}

export function VisitsScreen(): ReactNode {
  const { id } = useCurrentProfile();
  return (
    <TabScreen title={strings.title}>
      <ProfileSwitcher onePerson />
      <LoadedLog>{(log) => <ProfileVisits key={id} profileId={id} log={log} />}</LoadedLog>
    </TabScreen>
  );
}
