import { useLocalSearchParams } from 'expo-router';
import type { ReactNode } from 'react';

import { NotFound } from '@/shared/components';

import { ScreenWithLog } from '../components/LoadedLog';
import { RouteVisa } from '../components/RouteVisa';
import { VisitForm } from '../editor/VisitForm';
import { strings } from '../strings';

export function NewVisitScreen(): ReactNode {
  return <RouteVisa>{(visa, log) => <VisitForm visa={visa} visit={null} log={log} />}</RouteVisa>;
}

export function EditVisitScreen(): ReactNode {
  const { id: visitId } = useLocalSearchParams<{ id: string }>();
  return (
    <ScreenWithLog>
      {(log) => {
        const visit = log.visits.find(({ id }) => id === visitId);
        const visa = log.documents.find(({ id }) => id === visit?.documentId);
        if (visit && visa) return <VisitForm key={visit.id} visa={visa} visit={visit} log={log} />;
        return <NotFound title={strings.visitGoneTitle} message={strings.visitGone} />;
      }}
    </ScreenWithLog>
  );
}
