import { useLocalSearchParams } from 'expo-router';
import { Fragment, type ReactNode } from 'react';

import { NotFound } from '@/shared/components';

import { useDocument } from '../hooks/useDocuments';
import { strings } from '../strings';
import type { TravelDocument } from '../types';

interface RouteDocumentProps {
  children(document: TravelDocument): ReactNode;
}

/** Finds the document that a route under /document/[id] names, or says that it is gone. */
export function RouteDocument({ children }: RouteDocumentProps): ReactNode {
  const { id } = useLocalSearchParams<{ id: string }>();
  const document = useDocument(id);

  if (document) return <Fragment key={id}>{children(document)}</Fragment>;
  return <NotFound title={strings.notFoundTitle} message={strings.gone} />;
}
